import { StyleSheet, View } from 'react-native';

import { VEHICLE_ICONS, VEHICLE_LABELS } from '@/formatting/vehicles';
import { colors } from '@/styles/colors';
import { radii, shadows, spacing } from '@/styles/tokens';
import { type Vehicle, VEHICLES } from '@/types';

import { Choice } from './Choice';
import { Icon } from './Icon';
import { Text } from './Text';

interface VehiclePickerProps {
  value: Vehicle;
  onChange: (vehicle: Vehicle) => void;
}

export function VehiclePicker({ value, onChange }: VehiclePickerProps) {
  return (
    <View role="radiogroup" aria-label="Vehicle" style={styles.grid}>
      {VEHICLES.map((vehicle) => {
        const isSelected = vehicle === value;
        const color = isSelected ? 'textInverse' : 'text';
        return (
          <Choice
            key={vehicle}
            label={VEHICLE_LABELS[vehicle]}
            isSelected={isSelected}
            onSelect={() => onChange(vehicle)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon name={VEHICLE_ICONS[vehicle]} size={28} color={color} />
            <Text variant="captionStrong" color={color} style={styles.label}>
              {VEHICLE_LABELS[vehicle]}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 82,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  selectedTile: { backgroundColor: colors.accent, ...shadows.accent },
  label: { textAlign: 'center' },
});
