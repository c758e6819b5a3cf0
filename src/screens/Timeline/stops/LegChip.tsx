import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { VEHICLE_ICONS, VEHICLE_LABELS } from '@/formatting/vehicles';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import type { Leg } from '@/types';

import { useTimeline } from '../TimelineContext';

/** How the leg is drawn at present, which for a fallback is not its `drawMode`. */
function describeLine({ vehicle, drawMode, routeStatus }: Leg): string {
  if (vehicle === 'plane') return 'Arc';
  return drawMode === 'road' && routeStatus === 'ok' ? 'Road' : 'Straight';
}

export function LegChip({ leg, fromStopIndex }: { leg: Leg; fromStopIndex: number }) {
  const { formatter } = useApp();
  const { actions } = useTimeline();
  const isPending = leg.routeStatus === 'pending';
  const isFallback = leg.routeStatus === 'fallback';
  const tone = isFallback ? 'warning' : 'accent';
  const text = isPending
    ? 'Finding the road…'
    : `${describeLine(leg)} · ${formatter.formatDistance(leg.distanceM)}`;
  const warning = isFallback ? ', warning: no road route' : '';

  return (
    <Touchable
      aria-label={`Leg ${fromStopIndex + 1}: ${VEHICLE_LABELS[leg.vehicle]}, ${text}${warning}`}
      aria-busy={isPending}
      onPress={() => actions.showSheet({ kind: 'leg', legId: leg.id })}
      style={styles.button}
    >
      <View style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
        <Icon name={VEHICLE_ICONS[leg.vehicle]} size={18} color={tone} />
        <Text variant="captionStrong" color={tone} style={styles.text}>
          {text}
        </Text>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
        ) : (
          <Icon name={isFallback ? 'alert' : 'chevron-down'} size={16} color={tone} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  spinner: { transform: [{ scale: 0.7 }] },
});
