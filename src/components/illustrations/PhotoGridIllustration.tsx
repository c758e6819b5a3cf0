import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/styles/colors';

import { IllustrationFrame } from './IllustrationFrame';
import { SceneryPhoto } from './SceneryPhoto';

const PHOTOS = [
  { name: 'lagoon', x: 126, y: 126, rotationDegrees: -6, isSelected: true },
  { name: 'dunes', x: 238, y: 120, rotationDegrees: 5, isSelected: true },
  { name: 'hills', x: 122, y: 240, rotationDegrees: 4, isSelected: false },
  { name: 'sunset', x: 236, y: 236, rotationDegrees: -4, isSelected: true },
] as const;

export function PhotoGridIllustration() {
  return (
    <IllustrationFrame>
      <Rect width={360} height={360} fill={colors.accentContainer} />
      {PHOTOS.map(({ isSelected, ...photo }) => (
        <G key={photo.name}>
          <SceneryPhoto {...photo} size={96} />
          <G
            transform={`translate(${photo.x - 28} ${photo.y - 28})`}
            stroke={colors.background}
            strokeWidth={2.5}
          >
            <Circle r={12} fill={isSelected ? colors.accent : colors.scrim} />
            {isSelected && <Path d="M-5 0L-1.5 4L5.5 -4" fill="none" strokeLinecap="round" />}
          </G>
        </G>
      ))}
    </IllustrationFrame>
  );
}
