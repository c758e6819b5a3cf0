import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  onBack: () => void;
}

export function ScreenHeader({ title, onBack }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      {title !== undefined && (
        <Text role="heading" variant="title">
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md, gap: spacing.md },
});
