import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { pluralizeNoun } from '@/formatting/text';
import { getJourneyTotals } from '@/journey/totals';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import type { Journey } from '@/types';

export function JourneyFigures({ journey }: { journey: Journey }) {
  const { formatter } = useApp();
  const { stopCount, distanceM, dayCount } = getJourneyTotals(journey);
  const formatFigure = (count: number, noun: string) => ({
    amount: formatter.formatNumber(count),
    unit: pluralizeNoun(count, noun),
  });
  const figures = [
    formatFigure(stopCount, 'stop'),
    stopCount > 1
      ? formatter.splitDistance(distanceM)
      : formatFigure(journey.photos.length, 'photo'),
    ...(dayCount === null ? [] : [formatFigure(dayCount, 'day')]),
  ];

  return (
    <View style={styles.figures}>
      {figures.map(({ amount, unit }) => (
        <View key={unit} accessible aria-label={`${amount} ${unit}`} style={styles.figure}>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
          <Text variant="captionStrong" color="textSecondary">
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
