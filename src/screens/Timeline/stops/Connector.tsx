import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import type { Leg } from '@/types';

import { CARD_INSET, CONNECTOR_HEIGHT, RAIL_INSET } from '../layout';
import { useTimeline } from '../TimelineContext';
import { LegChip } from './LegChip';
import { RailLine, RailSlot } from './Rail';

interface ConnectorProps {
  /** The index of a stop that is inserted here. */
  insertIndex: number;
  /** Absent before the first stop and after the last. */
  leg?: Leg;
}

/** The gap before, between or after stops: a "+", the leg, and the target of a dragged stop. */
export function Connector({ insertIndex, leg }: ConnectorProps) {
  const { actions, drag } = useTimeline();
  const isDropTarget = useStore(
    drag.store,
    ({ item, targetIndex }) => item?.kind === 'stop' && targetIndex === insertIndex,
  );
  const isFirst = insertIndex === 0;
  const endExtent = isFirst ? 'lowerHalf' : 'upperHalf';
  const endLabel = isFirst ? 'Add where you started' : 'Add where you went next';

  return (
    <View style={styles.connector}>
      <RailLine extent={leg ? 'full' : endExtent} />
      <Touchable
        aria-label={leg ? `Add a stop between ${insertIndex} and ${insertIndex + 1}` : endLabel}
        onPress={() => actions.insertStop(insertIndex)}
        style={[styles.button, !leg && styles.endButton]}
      >
        <RailSlot>
          <View style={[styles.disc, isDropTarget && styles.targetDisc]}>
            <Icon
              name={isDropTarget ? 'arrow-right' : 'plus'}
              size={18}
              color={isDropTarget ? 'textInverse' : 'textSecondary'}
            />
          </View>
        </RailSlot>
        {!leg && (
          <Text variant="bodySmall" color="textSecondary" style={styles.endLabel}>
            {endLabel}
          </Text>
        )}
      </Touchable>
      {leg && <LegChip leg={leg} fromStopIndex={insertIndex - 1} />}
      {isDropTarget && (
        <View style={styles.dropSlot}>
          <Text variant="bodyStrong" color="accent">
            Move here
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONNECTOR_HEIGHT,
    paddingLeft: RAIL_INSET,
    paddingRight: spacing.screen,
  },
  button: { flexDirection: 'row', alignItems: 'center' },
  endButton: { flex: 1 },
  endLabel: { flex: 1 },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  targetDisc: { borderColor: colors.accent, backgroundColor: colors.accent },
  dropSlot: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: CARD_INSET,
    right: spacing.screen,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentContainer,
  },
});
