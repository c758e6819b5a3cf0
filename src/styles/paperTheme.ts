// Importing `MD3LightTheme`, its other name, would bundle every Paper component.
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { colors } from './colors';
import { fontFamilies } from './tokens';

export const paperTheme: typeof DefaultTheme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.background,
    surface: colors.background,
    onSurface: colors.text,
    backdrop: colors.scrim,
    inverseSurface: colors.backgroundDark,
    inverseOnSurface: colors.textInverse,
    inversePrimary: colors.accentOnDark,
  },
};
