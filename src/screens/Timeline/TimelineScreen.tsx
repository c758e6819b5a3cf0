import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/navigation/routes';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { colors } from '@/styles/colors';
import type { Stop } from '@/types';

import { DragPreview } from './drag/DragPreview';
import { useTimelineDrag } from './drag/useTimelineDrag';
import { TOP_BAR_HEIGHT } from './layout';
import { TimelineSheets } from './sheets/TimelineSheets';
import { StopListFooter } from './stops/StopListFooter';
import { StopRow } from './stops/StopRow';
import { TimelineContext } from './TimelineContext';
import { TimelineFooter } from './TimelineFooter';
import { TimelineHeader } from './TimelineHeader';
import { TopBar } from './TopBar';
import { useMapHeight } from './useMapHeight';
import { type TimelineSheet, useTimelineActions } from './useTimelineActions';
import { useTimelineEdits } from './useTimelineEdits';

/** FlashList would otherwise follow a stop that is moved away from the top of the viewport. */
const FIXED_SCROLL_OFFSET = { disabled: true };

function renderStop({ item }: ListRenderItemInfo<Stop>) {
  return <StopRow stop={item} />;
}

function getStopKey(stop: Stop) {
  return stop.id;
}

/**
 * The stops are a FlashList with a drag layer of its own. react-native-sortables mounts every row,
 * which for 100 stops means 200 images, and cannot take a drop from the tray.
 */
export function TimelineScreen({ navigation, route }: ScreenProps<'Timeline'>) {
  const { projectId } = route.params;
  const { journey } = useProjectDocument(projectId);
  const topBarHeight = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const mapHeight = useMapHeight();
  const [list, setList] = useState<FlashListRef<Stop> | null>(null);
  const [sheet, setSheet] = useState<TimelineSheet | null>(null);
  const [isMapHidden, setIsMapHidden] = useState(false);

  const actions = useTimelineActions(projectId, navigation, setSheet);
  const edits = useTimelineEdits(projectId);
  const drag = useTimelineDrag(list, topBarHeight, edits);
  const timeline = useMemo(
    () => ({ projectId, actions, edits, drag }),
    [projectId, actions, edits, drag],
  );

  return (
    <TimelineContext value={timeline}>
      <View style={styles.screen}>
        <TopBar isOpaque={isMapHidden} />
        <FlashList
          ref={setList}
          testID="timeline-list"
          data={journey.stops}
          keyExtractor={getStopKey}
          renderItem={renderStop}
          ListHeaderComponent={TimelineHeader}
          ListFooterComponent={StopListFooter}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          // A bounce would show the white page above the map.
          bounces={false}
          showsVerticalScrollIndicator={false}
          onScroll={({ nativeEvent }) =>
            setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - topBarHeight)
          }
        />
        <TimelineFooter />
        <DragPreview />
        {sheet && <TimelineSheets sheet={sheet} />}
      </View>
    </TimelineContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
