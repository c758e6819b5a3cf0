import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { VehiclePicker } from '@/components/VehiclePicker';
import { VEHICLE_ICONS, VEHICLE_LABELS } from '@/formatting/vehicles';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/stores/AppContext';
import { useSettings } from '@/stores/hooks/useSettings';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

const chevron = <Icon name="chevron-right" color="textTertiary" />;

export function MenuScreen({ navigation }: ScreenProps<'Menu'>) {
  const { appVersion } = useApp().services.device;
  const { settings, updateSettings } = useSettings();
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Menu" onBack={navigation.goBack} />}>
      <ListRow
        icon={VEHICLE_ICONS[settings.defaultVehicle]}
        label="Default vehicle"
        description={VEHICLE_LABELS[settings.defaultVehicle]}
        accessory={chevron}
        onPress={() => setIsChoosingVehicle(true)}
      />
      <ListRow
        icon="map-marker-path"
        label="How it works"
        description="Four steps from photos to video"
        accessory={chevron}
        onPress={() => navigation.navigate('Guide')}
      />
      <ListRow
        icon="map-outline"
        label="Map credits"
        description="Mapbox, OpenStreetMap and telemetry"
        accessory={chevron}
        onPress={() => navigation.navigate('MapCredits')}
      />
      <ListRow
        icon="information-outline"
        label="About"
        description={`Version ${appVersion} · Privacy`}
        accessory={chevron}
        onPress={() => navigation.navigate('About')}
      />
      <View style={styles.privacyCard}>
        <Icon name="shield-check" size={32} color="accent" />
        <Text role="heading" variant="row">
          Your photos stay here
        </Text>
        <Text color="textSecondary">
          No account and no uploads. Only the positions of your stops and what you search for are
          sent, to find place names, roads and maps.
        </Text>
      </View>
      {isChoosingVehicle && (
        <Sheet
          title="Default vehicle"
          description="New reels use it wherever your photos don’t show how you travelled."
          onClose={() => setIsChoosingVehicle(false)}
        >
          <VehiclePicker
            value={settings.defaultVehicle}
            onChange={(defaultVehicle) => updateSettings({ defaultVehicle })}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyCard: {
    marginTop: spacing.sm,
    padding: spacing.xl,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
});
