import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import { DEFAULT_MARKER_EMOJI, MARKER_STYLES, type MarkerChoice, type MarkerStyle } from '@/types';

import { Choice } from './Choice';
import { QuickEmojiRow } from './emoji/QuickEmojiRow';
import { MarkerPreview } from './map/MarkerPreview';
import { Text } from './Text';

export const MARKER_STYLE_LABELS: Record<MarkerStyle, string> = {
  curated: 'Curated',
  icons: 'Icons',
  emoji: 'Emoji',
  images: 'Images',
};

const PREVIEW_SIZE = 48;

interface MarkerPickerProps {
  /** Null selects no style. */
  value: MarkerChoice | null;
  onChange: (marker: MarkerChoice) => void;
  /** The photo in the preview of the `images` style. */
  assetUri?: string;
  /** The number in the preview of the `curated` style. */
  stopNumber?: number;
}

export function MarkerPicker({ value, onChange, assetUri, stopNumber }: MarkerPickerProps) {
  const emoji = value?.emoji ?? null;
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label="Marker style" style={styles.tiles}>
        {MARKER_STYLES.map((markerStyle) => {
          const isSelected = markerStyle === value?.markerStyle;
          return (
            <Choice
              key={markerStyle}
              label={MARKER_STYLE_LABELS[markerStyle]}
              isSelected={isSelected}
              onSelect={() => onChange({ markerStyle, emoji })}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <MarkerPreview
                marker={{ markerStyle, emoji }}
                assetUri={assetUri}
                stopNumber={stopNumber}
                size={PREVIEW_SIZE}
              />
              <Text variant="captionStrong">{MARKER_STYLE_LABELS[markerStyle]}</Text>
            </Choice>
          );
        })}
      </View>
      {value?.markerStyle === 'emoji' && (
        <QuickEmojiRow
          value={emoji ?? DEFAULT_MARKER_EMOJI}
          onChange={(newEmoji) => onChange({ markerStyle: 'emoji', emoji: newEmoji })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A tile grows from the width of its label, so large text never breaks inside a word.
  tile: {
    flexGrow: 1,
    minWidth: PREVIEW_SIZE + spacing.xs,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
});
