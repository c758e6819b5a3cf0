import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { HeaderRow } from '@/components/HeaderRow';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/stores/AppContext';
import { useSettings } from '@/stores/hooks/useSettings';

import { type ProjectAction, ProjectActions } from './ProjectActions';
import { ProjectList } from './ProjectList';
import { Welcome } from './Welcome';

export function LandingScreen({ navigation }: ScreenProps<'Landing'>) {
  const { services, projectStore, snackbarStore } = useApp();
  const summaries = useStore(projectStore, (state) => state.summaries);
  const { settings, updateSettings } = useSettings();
  const [action, setAction] = useState<ProjectAction | null>(null);
  const isEmpty = summaries.length === 0;

  // Every map needs these fonts, and reports it if they fail to load.
  useEffect(() => void services.graphics.loadFonts().catch(() => undefined), [services]);

  async function openProject(projectId: string, routeName: 'Timeline' | 'Preview') {
    try {
      await projectStore.getState().openProject(projectId);
    } catch {
      snackbarStore.getState().showMessage('We couldn’t open that reel. Please try again.');
      return;
    }
    if (navigation.isFocused()) navigation.navigate(routeName, { projectId });
  }

  function startImport() {
    if (!settings.seenGuide) updateSettings({ seenGuide: true });
    navigation.navigate('PhotoImport');
  }

  const header = (
    <HeaderRow>
      <Logo size={36} />
      <Text variant="row" style={styles.appName}>
        Milereel
      </Text>
      <IconButton icon="menu" label="Menu" onPress={() => navigation.navigate('Menu')} />
    </HeaderRow>
  );
  const footer = (
    <ScreenFooter>
      {isEmpty && !settings.seenGuide && (
        <Button
          label="See how it works"
          variant="link"
          size="compact"
          onPress={() => navigation.navigate('Guide')}
        />
      )}
      <Button
        icon="plus"
        label={isEmpty ? 'Create your first reel' : 'New reel'}
        onPress={startImport}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={isEmpty}>
      {isEmpty ? (
        <Welcome />
      ) : (
        <ProjectList
          summaries={summaries}
          onOpen={(projectId) => openProject(projectId, 'Timeline')}
          onPlay={(projectId) => openProject(projectId, 'Preview')}
          onShowMenu={(summary) => setAction({ kind: 'menu', summary })}
        />
      )}
      {action && (
        <ProjectActions
          action={action}
          onChange={setAction}
          onOpen={() => openProject(action.summary.id, 'Timeline')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  appName: { flex: 1, fontSize: 20, lineHeight: 26 },
});
