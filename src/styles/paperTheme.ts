import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './colors';
import { fontFamilies } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3LightTheme.colors,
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
