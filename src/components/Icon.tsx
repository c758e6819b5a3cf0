import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, colors } from '@/styles/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
