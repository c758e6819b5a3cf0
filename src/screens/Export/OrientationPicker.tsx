import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/Choice';
import { Text } from '@/components/Text';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import { type Orientation, ORIENTATIONS, type ProjectDocument } from '@/types';

import { formatResolution, ORIENTATION_LABELS } from './exportText';
import { Poster } from './Poster';

interface OrientationPickerProps {
  document: ProjectDocument;
  value: Orientation;
  onChange: (orientation: Orientation) => void;
}

export function OrientationPicker({ document, value, onChange }: OrientationPickerProps) {
  return (
    <View role="radiogroup" aria-label="Orientation" style={styles.cards}>
      {ORIENTATIONS.map((orientation) => (
        <Choice
          key={orientation}
          label={ORIENTATION_LABELS[orientation]}
          accessibilityHint={formatResolution(orientation)}
          isSelected={orientation === value}
          onSelect={() => onChange(orientation)}
          style={[styles.card, orientation === value && styles.selectedCard]}
        >
          <Poster document={document} orientation={orientation} />
          <View style={styles.labels}>
            <Text variant="row" numberOfLines={1} adjustsFontSizeToFit>
              {ORIENTATION_LABELS[orientation]}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
              {formatResolution(orientation)}
            </Text>
          </View>
        </Choice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, minHeight: 170, flexDirection: 'row', gap: spacing.md },
  card: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  labels: { alignItems: 'center' },
});
