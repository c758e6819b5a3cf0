import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { MARKER_STYLE_LABELS, MarkerPicker } from '@/components/MarkerPicker';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import { DEFAULT_MARKER_EMOJI, type MarkerChoice } from '@/types';

interface MarkerOverrideFieldProps {
  value: MarkerChoice | null;
  projectMarker: MarkerChoice;
  stopNumber: number;
  assetUri?: string;
  onChange: (marker: MarkerChoice | null) => void;
}

function describeMarker(marker: MarkerChoice | null): string {
  if (!marker) return 'Same as reel';
  if (marker.markerStyle === 'emoji') return `Emoji ${marker.emoji ?? DEFAULT_MARKER_EMOJI}`;
  return MARKER_STYLE_LABELS[marker.markerStyle];
}

export function MarkerOverrideField({ projectMarker, ...pickerProps }: MarkerOverrideFieldProps) {
  const { value, onChange } = pickerProps;
  const { markerStyle, emoji } = projectMarker;
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Marker, ${describeMarker(value)}`}
        onPress={() => setIsChoosing(true)}
        style={styles.row}
      >
        <Text variant="bodyStrong" style={styles.label}>
          Marker
        </Text>
        <Text color="textSecondary">{describeMarker(value)}</Text>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      {isChoosing && (
        <Sheet title="Marker for this stop" onClose={() => setIsChoosing(false)}>
          <MarkerPicker {...pickerProps} />
          <SwitchRow
            label="Same as reel"
            description={`Follows the reel’s style: ${describeMarker(projectMarker)}`}
            isOn={value === null}
            onChange={(isOn) => onChange(isOn ? null : { markerStyle, emoji })}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  label: { flex: 1 },
});
