import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/stores/AppContext';
import { spacing } from '@/styles/tokens';
import { MAX_NAME_LENGTH } from '@/types';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { TextField } from './TextField';

interface RenameProjectDialogProps {
  projectId: string;
  currentTitle: string;
  onClose: () => void;
}

export function RenameProjectDialog({
  projectId,
  currentTitle,
  onClose,
}: RenameProjectDialogProps) {
  const { projectStore } = useApp();
  const [initialTitle] = useState(currentTitle);
  const [title, setTitle] = useState(initialTitle);
  const [hasFailed, setHasFailed] = useState(false);
  const isChanged = title !== initialTitle;

  async function saveTitle() {
    try {
      if (isChanged) await projectStore.getState().renameProject(projectId, title);
      onClose();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    // A stray tap outside the dialog must not discard typed text.
    <Dialog title="Rename reel" onDismiss={() => !isChanged && onClose()}>
      <TextField
        label="Title"
        placeholder="Leave empty to name it after the route"
        value={title}
        onChangeText={setTitle}
        maxCharacterCount={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveTitle}
      />
      {hasFailed && (
        <Text role="alert" variant="caption" color="error">
          We couldn’t save the title. Free up some space and try again.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.button} />
        <Button label="Save" onPress={saveTitle} style={styles.button} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
});
