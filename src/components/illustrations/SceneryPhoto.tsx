import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/styles/colors';
import { sceneryColors, type SceneryName } from '@/styles/sceneryColors';

/** The far and the near layer of each landscape, in a box of 100 × 100. */
const LAYER_PATHS: Record<SceneryName, [string, string]> = {
  sunset: ['M0 66L22 48L40 60L64 40L100 68V100H0Z', 'M0 78Q30 64 56 76T100 74V100H0Z'],
  peaks: ['M0 72L30 30L48 54L62 40L100 78V100H0Z', 'M0 84L24 66L46 80L74 60L100 82V100H0Z'],
  hills: ['M0 62Q26 42 54 60T100 56V100H0Z', 'M0 84Q36 62 66 76T100 72V100H0Z'],
  dunes: ['M0 70H14V46H34V62H48V54H58V70H100V100H0Z', 'M0 80Q34 66 62 78T100 78V100H0Z'],
  lagoon: ['M2 68Q22 36 40 52Q52 48 66 68V100H2Z', 'M0 66H100V100H0Z'],
};

interface SceneryPhotoProps {
  name: SceneryName;
  /** The centre. */
  x: number;
  y: number;
  size: number;
  shape?: 'circle' | 'card';
  rotationDegrees?: number;
}

/** A framed landscape that stands for a photo. Render it inside an `Svg`. */
export function SceneryPhoto({
  name,
  x,
  y,
  size,
  shape = 'card',
  rotationDegrees = 0,
}: SceneryPhotoProps) {
  const clipId = useId();
  const { sky, sun, far, near } = sceneryColors[name];
  const [farPath, nearPath] = LAYER_PATHS[name];
  const cornerRadius = shape === 'circle' ? 50 : 14;
  const frame = { x: -6, y: -6, width: 112, height: 112, rx: cornerRadius + 6 };

  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotationDegrees}) scale(${size / 100}) translate(-50 -50)`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={100} height={100} rx={cornerRadius} />
        </ClipPath>
      </Defs>
      <Rect {...frame} y={0} fill={colors.text} opacity={0.1} />
      <Rect {...frame} fill={colors.background} />
      <G clipPath={`url(#${clipId})`}>
        <Rect width={100} height={100} fill={sky} />
        <Circle cx={70} cy={32} r={13} fill={sun} />
        <Path d={farPath} fill={far} />
        <Path d={nearPath} fill={near} />
      </G>
    </G>
  );
}
