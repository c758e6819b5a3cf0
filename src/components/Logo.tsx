import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/styles/colors';
import { LOGO_MARK_PATH, LOGO_VIEW_BOX_SIZE as BOX_SIZE } from '@/styles/logo';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${BOX_SIZE} ${BOX_SIZE}`}>
      <Rect width={BOX_SIZE} height={BOX_SIZE} rx={BOX_SIZE * 0.28} fill={colors.accent} />
      <Path d={LOGO_MARK_PATH} fill={colors.textInverse} />
    </Svg>
  );
}
