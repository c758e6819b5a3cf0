import { G, Path, Rect } from 'react-native-svg';

import { mapColors } from '@/styles/colors';
import { illustratedMapColors } from '@/styles/sceneryColors';

const LAND_PATH =
  'M-20 -20H262C252 8 226 14 224 40C222 62 246 70 238 96C230 120 198 116 190 142C183 165 204 178 192 204C181 228 150 222 144 250C139 273 160 290 146 316C134 338 110 340 104 380H-20Z' +
  'M268 168C280 146 316 144 330 162C344 180 334 206 312 214C292 222 280 210 272 200C264 190 262 180 268 168Z' +
  'M232 286C240 272 262 270 270 282C278 296 264 310 248 308C234 306 227 296 232 286Z' +
  'M318 78C324 70 338 72 339 82C340 92 326 96 319 90C315 87 315 82 318 78Z' +
  'M300 262C304 256 314 258 314 265C314 272 304 274 300 269Z';

const PARK_PATH =
  'M-10 120C14 96 52 104 58 132C64 160 30 170 24 196C18 216 -10 214 -10 214Z' +
  'M96 18C120 -4 170 4 172 28C174 50 146 48 128 56C104 66 80 40 96 18Z';

const ROAD_PATH =
  'M-10 64C40 76 70 60 96 96S150 128 186 134M30 -10C44 40 80 70 76 130S40 250 50 370M-10 250C40 236 90 250 140 232';

/** An imaginary coast with islands. Render it inside an `IllustrationFrame`. */
export function CoastMap() {
  const { land, water } = mapColors.light;
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Rect width={360} height={360} fill={water} />
      <Path d={LAND_PATH} fill="none" stroke={illustratedMapColors.shallows} strokeWidth={22} />
      <Path d={LAND_PATH} fill={land} />
      <Path d={PARK_PATH} fill={illustratedMapColors.park} />
      <Path d={ROAD_PATH} fill="none" stroke={illustratedMapColors.road} strokeWidth={3} />
    </G>
  );
}
