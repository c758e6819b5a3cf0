import { Circle, G, Path, Rect } from 'react-native-svg';

import { IllustrationFrame } from '@/components/illustrations/IllustrationFrame';
import { SceneryPhoto } from '@/components/illustrations/SceneryPhoto';
import { colors } from '@/styles/colors';

const STOPS = [
  { name: 'sunset', y: 96, titleWidth: 84, isDragged: false },
  { name: 'hills', y: 180, titleWidth: 62, isDragged: true },
  { name: 'peaks', y: 264, titleWidth: 94, isDragged: false },
] as const;

export function TimelineIllustration() {
  return (
    <IllustrationFrame>
      <Rect width={360} height={360} fill={colors.accentContainer} />
      <Path d="M66 96V264" stroke={colors.accent} strokeWidth={3} />
      {STOPS.map(({ name, y, titleWidth, isDragged }) => (
        <G key={name} transform={`translate(0 ${y})`}>
          <Circle cx={66} r={9} fill={colors.background} stroke={colors.accent} strokeWidth={4} />
          <G transform={isDragged ? 'rotate(-3 90 0) translate(6 6)' : undefined}>
            <Rect
              x={90}
              y={-34}
              width={212}
              height={68}
              rx={20}
              fill={colors.background}
              stroke={isDragged ? colors.accent : 'none'}
              strokeWidth={2.5}
            />
            <SceneryPhoto name={name} x={124} y={0} size={44} />
            <Rect x={160} y={-14} width={titleWidth} height={11} rx={5.5} fill={colors.text} />
            <Rect x={160} y={5} width={46} height={8} rx={4} fill={colors.outline} />
            <Path
              d="M270 -4H286M270 4H286"
              stroke={colors.outline}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </G>
        </G>
      ))}
    </IllustrationFrame>
  );
}
