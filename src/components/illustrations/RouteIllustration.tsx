import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/styles/colors';

import { CoastMap } from './CoastMap';
import { IllustrationFrame } from './IllustrationFrame';
import { SceneryPhoto } from './SceneryPhoto';

const TRAVELLED_PATH =
  'M88 280C66 252 118 232 112 196C108 168 72 160 86 132C98 108 130 118 152 92C184 78 218 84 246 108';
const REMAINING_PATH = 'M246 108C270 128 290 152 300 182';
const PLANE_PATH =
  'M0 -13C1.6 -13 2.2 -11 2.2 -9V-4L13 2.5V5.5L2.2 2.2V8.5L5 10.8V13L0 11.6L-5 13V10.8L-2.2 8.5V2.2L-13 5.5V2.5L-2.2 -4V-9C-2.2 -11 -1.6 -13 0 -13Z';

/** A journey drawing itself on a map. It fills its parent. */
export function RouteIllustration() {
  return (
    <IllustrationFrame>
      <CoastMap />
      <G fill="none" strokeLinecap="round">
        <Path d={TRAVELLED_PATH} stroke={colors.background} strokeWidth={9} />
        <Path d={TRAVELLED_PATH} stroke={colors.accent} strokeWidth={5} />
        <Path d={REMAINING_PATH} stroke={colors.accent} strokeWidth={3.5} strokeDasharray="0.1 9" />
      </G>
      <Circle
        cx={300}
        cy={182}
        r={7}
        fill={colors.background}
        stroke={colors.accent}
        strokeWidth={4}
      />
      <SceneryPhoto name="sunset" shape="circle" x={88} y={276} size={52} />
      <SceneryPhoto name="hills" shape="circle" x={110} y={190} size={44} />
      <SceneryPhoto name="peaks" shape="circle" x={146} y={96} size={52} />
      <G transform="translate(246 108)">
        <Circle r={35} fill={colors.accent} opacity={0.16} />
        <Circle r={25} fill={colors.accent} stroke={colors.background} strokeWidth={3} />
        <Path d={PLANE_PATH} fill={colors.textInverse} transform="rotate(130)" />
      </G>
    </IllustrationFrame>
  );
}
