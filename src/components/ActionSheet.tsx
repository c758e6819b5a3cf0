import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'icon' | 'label' | 'description' | 'isDestructive' | 'disabled'
> {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called just before an action's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} closeLabel="Cancel">
      <View style={styles.actions}>
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
