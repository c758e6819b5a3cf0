import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { spacing } from '@/styles/tokens';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface LibraryPlaceholderProps {
  status: 'loading' | 'complete' | 'failed';
  isLimited: boolean;
}

/** Replaces the grid while it has no photos to show. */
export function LibraryPlaceholder({ status, isLimited }: LibraryPlaceholderProps) {
  const { refreshPermission } = useApp().libraryStore.getState();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading your photos" size="large" color={colors.accent} />
      )}
      {status === 'failed' && (
        <EmptyState
          icon="image-broken-variant"
          tone="warning"
          title="We couldn’t load your photos"
          message="Your photo library didn’t answer. Give it a moment, then try again."
        >
          <Button label="Retry" icon="refresh" onPress={refreshPermission} />
        </EmptyState>
      )}
      {status === 'complete' && (
        <EmptyState
          icon="image-multiple-outline"
          title={isLimited ? 'No photos shared yet' : 'No photos yet'}
          message={
            isLimited
              ? 'Tap “Choose more” and pick the photos from your trip.'
              : 'Take some on your next trip, or copy them to this phone, and they will appear here.'
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
});
