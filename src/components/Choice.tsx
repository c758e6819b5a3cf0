import { useApp } from '@/stores/AppContext';

import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a `radiogroup`, with a selection haptic. */
export function Choice({ label, isSelected, onSelect, ...props }: ChoiceProps) {
  const { device } = useApp().services;

  function handlePress() {
    device.playHaptic('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      {...props}
    />
  );
}
