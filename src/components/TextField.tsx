import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { countCharacters, truncateCharacters } from '@/journey/text';
import { colors } from '@/styles/colors';
import { radii, spacing, typography } from '@/styles/tokens';

import { Text } from './Text';

/** The colours and the style that every text input shares. */
export const inputProps: TextInputProps = {
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accentOnDark,
  cursorColor: colors.accent,
};

export const inputStyle: TextStyle = {
  flex: 1,
  minWidth: 0,
  paddingHorizontal: 0,
  fontFamily: typography.body.fontFamily,
  fontSize: 16,
  color: colors.text,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  ref?: Ref<TextInput>;
  /** Read by screen readers; show a visible label or a placeholder too. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Counts user-perceived characters. TextInput's `maxLength` counts UTF-16 units and splits emoji. */
  maxCharacterCount: number;
  showsCounter?: boolean;
}

export function TextField({
  label,
  value,
  onChangeText,
  maxCharacterCount,
  showsCounter = false,
  ...props
}: TextFieldProps) {
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChangeText(truncateCharacters(text, maxCharacterCount))}
        style={[inputStyle, styles.input]}
        {...inputProps}
        {...props}
      />
      {showsCounter && (
        <Text variant="caption" color="textSecondary" style={styles.counter}>
          {countCharacters(value)}/{maxCharacterCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  counter: { alignSelf: 'flex-end', marginBottom: spacing.lg },
  input: { paddingVertical: spacing.lg },
});
