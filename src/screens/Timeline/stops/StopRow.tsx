import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { StopNumber } from '@/components/journey/StopNumber';
import { spacing } from '@/styles/tokens';
import type { Stop } from '@/types';

import { DragSource } from '../drag/DragSource';
import { RAIL_INSET } from '../layout';
import { useTimeline } from '../TimelineContext';
import { useJourneySelector } from '../useJourneySelector';
import { Connector } from './Connector';
import { RailLine, RailSlot } from './Rail';
import { StopCard } from './StopCard';

/** A stop and the connector after it. It selects its own data, so other edits do not render it. */
export const StopRow = memo(function StopRow({ stop }: { stop: Stop }) {
  const { actions, drag } = useTimeline();
  const leg = useJourneySelector(({ legs }) => legs.find((leg) => leg.fromStopId === stop.id));
  const canReorder = useJourneySelector(({ stops }) => stops.length > 1);
  const isDragged = useStore(
    drag.store,
    ({ item }) => item?.kind === 'stop' && item.stop.id === stop.id,
  );
  const isDropTarget = useStore(
    drag.store,
    ({ item, targetIndex }) => item?.kind === 'photos' && targetIndex === stop.index,
  );
  const dragItem = useMemo(() => ({ kind: 'stop' as const, stop }), [stop]);
  const showMenu = () => actions.showSheet({ kind: 'stopMenu', stopId: stop.id });

  return (
    <View>
      <View style={styles.row}>
        <RailLine extent="full" />
        <View style={styles.number}>
          <RailSlot>
            <StopNumber
              stopIndex={stop.index}
              background={isDropTarget ? 'accent' : 'backgroundDark'}
            />
          </RailSlot>
        </View>
        <DragSource item={dragItem} trigger="longPress" isEnabled={canReorder} style={styles.card}>
          <StopCard stop={stop} isDragged={isDragged} isDropTarget={isDropTarget} />
        </DragSource>
        <View style={styles.buttons}>
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={`Options for ${stop.placeName}`}
            disabled={isDragged}
            onPress={showMenu}
          />
          {canReorder && (
            <DragSource item={dragItem} trigger="handle" isEnabled>
              <IconButton
                icon="drag-horizontal-variant"
                variant="plain"
                label={`Reorder ${stop.placeName}`}
                disabled={isDragged}
                onPress={showMenu}
              />
            </DragSource>
          )}
        </View>
      </View>
      <Connector insertIndex={stop.index + 1} leg={leg} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: RAIL_INSET, paddingRight: spacing.screen },
  number: { paddingTop: spacing.xs },
  card: { flex: 1 },
  buttons: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.screen + 2,
    flexDirection: 'row',
  },
});
