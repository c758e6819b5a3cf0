import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/styles/colors';
import { durations, radii, spacing } from '@/styles/tokens';

import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

const ANIMATION = { duration: durations.sheetMs };

interface SheetProps {
  title?: string;
  /** Shown below `title`. */
  description?: string;
  children: ReactNode;
  /** Called once the sheet has slid away; the parent then unmounts it. */
  onClose: () => void;
  /** The last button, which closes the sheet. */
  closeLabel?: 'Done' | 'Cancel';
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

/** Decorative, unlike the library's handle: the last button closes the sheet. */
function SheetHandle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet as high as its content, open while mounted. The content renders outside the
 * navigator, so it takes callbacks instead of using navigation hooks.
 */
export function Sheet({ title, description, children, onClose, closeLabel = 'Done' }: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isClosing, setIsClosing] = useState(false);
  const startClosing = () => setIsClosing(true);
  const finishClosing = useEffectEvent(onClose);

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.close();
    // BottomSheet ignores `close` until it is laid out, so its `onClose` alone is not dependable.
    const timer = setTimeout(finishClosing, durations.sheetMs);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <ModalLayer onDismiss={startClosing}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        animationConfigs={ANIMATION}
        maxDynamicContentSize={height - insets.top - spacing.xl}
        backdropComponent={SheetBackdrop}
        backgroundStyle={styles.background}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          {title !== undefined && (
            <View style={styles.titles}>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {description !== undefined && <Text color="textSecondary">{description}</Text>}
            </View>
          )}
          {children}
          <Button
            label={closeLabel}
            variant={closeLabel === 'Done' ? 'primary' : 'secondary'}
            onPress={startClosing}
          />
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderRadius: 0,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  titles: { gap: spacing.xs },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.lg },
});
