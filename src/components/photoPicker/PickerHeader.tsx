import { StyleSheet, View } from 'react-native';

import { HeaderRow } from '../HeaderRow';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface PickerHeaderProps {
  title?: string;
  subtitle?: string;
  onClose: () => void;
}

export function PickerHeader({ title, subtitle, onClose }: PickerHeaderProps) {
  return (
    <HeaderRow>
      <View style={styles.labels}>
        {title !== undefined && (
          <Text role="heading" variant="headline">
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text aria-live="polite" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
