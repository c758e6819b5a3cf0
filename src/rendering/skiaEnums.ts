import type {
  AlphaType,
  BlendMode,
  BlurStyle,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PathVerb,
  PointMode,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

// Importing Skia's enums as values would load its native module, which Node lacks.
// The compiler checks each value against the enum member in its annotation.
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const BLEND_SOURCE: BlendMode.Src = 1;
export const BLEND_SOURCE_OVER: BlendMode.SrcOver = 3;
export const BLUR_NORMAL: BlurStyle.Normal = 0;
export const CLIP_DIFFERENCE: ClipOp.Difference = 0;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const PAINT_STROKE: PaintStyle.Stroke = 1;
export const VERB_MOVE: PathVerb.Move = 0;
export const VERB_LINE: PathVerb.Line = 1;
export const POINT_MODE_POINTS: PointMode.Points = 0;
export const CAP_ROUND: StrokeCap.Round = 1;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const ALIGN_START: TextAlign.Start = 4;
export const ALIGN_CENTER: TextAlign.Center = 2;
export const DIRECTION_RTL: TextDirection.RTL = 0;
export const DIRECTION_LTR: TextDirection.LTR = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const VERTEX_MODE_TRIANGLES: VertexMode.Triangles = 0;
