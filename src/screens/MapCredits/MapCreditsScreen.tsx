import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/stores/AppContext';
import { useSettings } from '@/stores/hooks/useSettings';

import { CREDIT_SECTIONS } from './credits';

export function MapCreditsScreen({ navigation }: ScreenProps<'MapCredits'>) {
  const { services, snackbarStore } = useApp();
  const { settings, updateSettings } = useSettings();

  function openLink(url: string) {
    services.device
      .openUrl(url)
      .catch(() => snackbarStore.getState().showMessage(`We couldn’t open ${url}`));
  }

  return (
    <Screen header={<ScreenHeader title="Map credits" onBack={navigation.goBack} />}>
      <SwitchRow
        label="Mapbox telemetry"
        description="Shares anonymous map usage with Mapbox to improve its maps. Never your photos."
        isOn={settings.telemetryEnabled}
        onChange={(telemetryEnabled) => updateSettings({ telemetryEnabled })}
      />
      {CREDIT_SECTIONS.map(({ title, links }) => (
        <Section key={title} title={title}>
          {links.map(({ url, ...link }) => (
            <ListRow
              key={url}
              role="link"
              {...link}
              accessory={<Icon name="open-in-new" size={18} color="textTertiary" />}
              onPress={() => openLink(url)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
