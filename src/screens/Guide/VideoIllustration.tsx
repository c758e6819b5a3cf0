import { Circle, G, Path, Rect } from 'react-native-svg';

import { IllustrationFrame } from '@/components/illustrations/IllustrationFrame';
import { SceneryPhoto } from '@/components/illustrations/SceneryPhoto';
import { colors, mapColors } from '@/styles/colors';

export function VideoIllustration() {
  const frameStyle = { rx: 20, stroke: colors.background, strokeWidth: 6 };
  const routeStyle = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <IllustrationFrame>
      <Rect width={360} height={360} fill={colors.accentContainer} />
      <G transform="rotate(5 230 170)">
        <Rect x={140} y={104} width={180} height={108} fill={mapColors.dark.land} {...frameStyle} />
        <Path d="M176 186C204 190 206 150 240 160" stroke={mapColors.dark.route} {...routeStyle} />
        <SceneryPhoto name="lagoon" x={272} y={156} size={52} rotationDegrees={4} />
      </G>
      <G transform="rotate(-5 120 180)">
        <Rect x={52} y={62} width={134} height={236} fill={mapColors.light.water} {...frameStyle} />
        <Rect x={84} y={88} width={70} height={11} rx={5.5} fill={colors.text} />
        <SceneryPhoto name="dunes" x={119} y={160} size={84} rotationDegrees={7} />
        <SceneryPhoto name="sunset" x={119} y={162} size={84} rotationDegrees={-2} />
        <Path d="M66 272C88 280 92 244 119 250" stroke={colors.accent} {...routeStyle} />
        <Circle
          cx={119}
          cy={250}
          r={8}
          fill={colors.text}
          stroke={colors.background}
          strokeWidth={3}
        />
      </G>
      <G transform="translate(232 256)">
        <Circle r={42} fill={colors.accent} opacity={0.16} />
        <Circle r={31} fill={colors.accent} />
        <Path
          d="M-6 -11L12 0L-6 11Z"
          fill={colors.textInverse}
          stroke={colors.textInverse}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </G>
    </IllustrationFrame>
  );
}
