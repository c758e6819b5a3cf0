import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/styles/colors';
import { spacing } from '@/styles/tokens';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content; usually a `ScreenFooter`. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, which then sets its own margins. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A white page inside the safe area. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  contentStyle,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.screen + (footer ? 0 : insets.bottom);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.screen, gap: spacing.lg },
  fixedContent: { flex: 1 },
});
