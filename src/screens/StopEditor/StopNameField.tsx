import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { inputProps, inputStyle } from '@/components/TextField';
import { toLocalTime } from '@/journey/localTime';
import { formatCoordinates } from '@/journey/naming/coordinateText';
import { truncateCharacters } from '@/journey/text';
import { useApp } from '@/stores/AppContext';
import { spacing, typography } from '@/styles/tokens';
import { type Coordinates, MAX_NAME_LENGTH } from '@/types';

import type { StopDraftEditor } from './useStopDraft';

const LOOKUP_MESSAGES = {
  running: 'Finding the name…',
  failed: 'We’ll fill in the name when we can.',
};

interface StopNameFieldProps {
  placeName: string;
  coordinates: Coordinates | null;
  arrivedAt: number | null;
  lookupStatus: StopDraftEditor['lookupStatus'];
  onChange: (placeName: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function StopNameField(props: StopNameFieldProps) {
  const { placeName, coordinates, arrivedAt, lookupStatus, onChange, onFocusChange } = props;
  const { formatter } = useApp();
  const inputRef = useRef<TextInput>(null);

  function describeLocation() {
    if (!coordinates) return 'Tap the map or search to place it.';
    if (lookupStatus !== 'idle') return LOOKUP_MESSAGES[lookupStatus];
    if (arrivedAt === null) return formatCoordinates(coordinates);
    const time = formatter.formatDate(toLocalTime(coordinates, arrivedAt), 'weekdayTime');
    return `${formatCoordinates(coordinates)} · ${time}`;
  }

  return (
    <View>
      <View style={styles.row}>
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label="Stop name"
          placeholder={coordinates ? 'Name this stop' : 'New stop'}
          value={placeName}
          onChangeText={(text) => onChange(truncateCharacters(text, MAX_NAME_LENGTH))}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          maxFontSizeMultiplier={1.3}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={[inputStyle, styles.input]}
        />
        <IconButton
          icon="pencil-outline"
          label="Edit name"
          variant="plain"
          onPress={() => inputRef.current?.focus()}
        />
      </View>
      <Text aria-live="polite" color={lookupStatus === 'failed' ? 'warning' : 'textSecondary'}>
        {describeLocation()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.md },
  input: { ...typography.heading, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
