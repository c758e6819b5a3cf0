import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useVideoFonts } from '@/components/map/useVideoFonts';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';

import { PreviewPlayer } from './PreviewPlayer';

const EMPTY_STATES = {
  noStops: {
    icon: 'map-marker-plus-outline',
    title: 'Nothing to play yet',
    message: 'Add a stop to your journey and the flyover will play here.',
  },
  loadFailure: {
    icon: 'movie-off-outline',
    tone: 'error',
    title: 'The preview couldn’t start',
    message: 'Your reel is safe. Go back and open the preview again.',
  },
} as const;

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>) {
  const { projectId } = route.params;
  const document = useProjectDocument(projectId);
  const { fonts, hasFailed } = useVideoFonts();
  const closePreview = () => navigation.goBack();

  if (hasFailed || document.journey.stops.length === 0) {
    return (
      <Screen>
        <EmptyState {...(hasFailed ? EMPTY_STATES.loadFailure : EMPTY_STATES.noStops)}>
          <Button label="Go back" onPress={closePreview} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <PreviewPlayer
      document={document}
      fonts={fonts}
      onClose={closePreview}
      onExport={() => navigation.navigate('Export', { projectId })}
    />
  );
}
