import { useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android's back button hides the keyboard but leaves its field focused, so no `onBlur` fires. */
export function useBlurOnKeyboardHide(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}
