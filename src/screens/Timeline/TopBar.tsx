import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useApp } from '@/stores/AppContext';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { colors } from '@/styles/colors';
import { durations, shadows, spacing } from '@/styles/tokens';

import { TOP_BAR_HEIGHT } from './layout';
import { useTimeline } from './TimelineContext';

/** Buttons that float over the map, on a white bar with the title once the map has scrolled away. */
export function TopBar({ isOpaque }: { isOpaque: boolean }) {
  const { projectId, actions } = useTimeline();
  const { project } = useProjectDocument(projectId);
  const { undoEdit } = useJourneyEditor(projectId);
  const canUndo = useStore(useApp().projectStore, (state) =>
    Boolean(state.undoStacks[projectId]?.length),
  );
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: durations.shortMs }),
  }));
  const variant = isOpaque ? 'tonal' : 'floating';

  return (
    <View style={[styles.bar, { paddingTop: insets.top }, !isOpaque && styles.transparentBar]}>
      {isFocused && !isOpaque && project.mapTheme === 'dark' && <StatusBar style="light" />}
      <Animated.View style={[styles.background, fadeStyle]} />
      <View style={styles.buttons}>
        <IconButton icon="arrow-left" label="Back" variant={variant} onPress={actions.goBack} />
        <View aria-hidden style={styles.title}>
          {isOpaque && (
            <Text variant="row" numberOfLines={1}>
              {project.title}
            </Text>
          )}
        </View>
        {canUndo && (
          <IconButton icon="undo" label="Undo last change" variant={variant} onPress={undoEdit} />
        )}
        <IconButton
          icon="palette-outline"
          label="Style"
          variant={variant}
          onPress={() => actions.showSheet({ kind: 'style' })}
        />
        <IconButton
          icon="dots-horizontal"
          label="More options"
          variant={variant}
          onPress={() => actions.showSheet({ kind: 'reelMenu' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar precedes the list for screen readers, and `zIndex` draws it on top.
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  transparentBar: { pointerEvents: 'box-none' },
  background: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: colors.background,
    ...shadows.floating,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, marginLeft: spacing.xs, pointerEvents: 'none' },
});
