import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/styles/tokens';

import { useIsLandscape } from './useIsLandscape';

interface ExportLayoutProps {
  title?: string;
  onBack: () => void;
  /** Takes the space that `children` leave. */
  picture: ReactNode;
  children: ReactNode;
  buttons: ReactNode;
}

/** The picture above the details, or beside them when the phone is held sideways. */
export function ExportLayout({ title, onBack, picture, children, buttons }: ExportLayoutProps) {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const footer = <ScreenFooter>{buttons}</ScreenFooter>;

  if (!isLandscape) {
    return (
      <Screen header={<ScreenHeader title={title} onBack={onBack} />} footer={footer}>
        <View style={styles.topPicture}>{picture}</View>
        {children}
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} contentStyle={styles.columns}>
      <View style={[styles.column, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View style={[styles.sideHeader, title === undefined && styles.floatingHeader]}>
          <ScreenHeader onBack={onBack} />
          {title !== undefined && (
            <Text role="heading" variant="headline" style={styles.sideTitle}>
              {title}
            </Text>
          )}
        </View>
        <View style={[styles.sidePicture, title === undefined && styles.insetPicture]}>
          {picture}
        </View>
      </View>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.details}>{children}</ScrollView>
        {footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topPicture: { flexGrow: 1, minHeight: 96 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  sideHeader: { flexDirection: 'row', alignItems: 'center' },
  sideTitle: { marginLeft: -spacing.xs },
  // Without a title the picture takes the full height, beside the back button.
  floatingHeader: { position: 'absolute' },
  sidePicture: { flex: 1, marginLeft: spacing.screen },
  insetPicture: { marginTop: spacing.lg, marginLeft: sizes.touchTarget + spacing.xxl },
  details: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
