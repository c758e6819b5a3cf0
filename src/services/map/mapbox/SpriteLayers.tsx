import { Images, ShapeSource, SymbolLayer, type SymbolLayerStyle } from '@rnmapbox/maps';
import type { SkImage } from '@shopify/react-native-skia';
import type { FeatureCollection } from 'geojson';
import { memo, useCallback, useMemo, useRef } from 'react';

import type { MapFrame } from '@/flyover/types';
import { wrapLongitude } from '@/journey/geometry/sphere';
import { listSpritePlacements, type SpritePlacement } from '@/rendering/map/listSpritePlacements';
import { getVehicleSprite, POINTER_SPRITE_ID, SPRITE_PIXEL_RATIO } from '@/rendering/mapStyle';
import type { MapContent } from '@/rendering/types';

import { useFrameValue, type FrameStore } from './frameStore';

const EMPTY_SHAPE: FeatureCollection = { type: 'FeatureCollection', features: [] };

const SYMBOL_STYLE: SymbolLayerStyle = {
  iconImage: ['get', 'spriteId'],
  iconSize: ['get', 'scale'],
  iconRotate: ['get', 'rotationDegrees'],
  symbolSortKey: ['get', 'drawOrder'],
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
};

interface SpriteLayersProps {
  content: MapContent;
  frameStore: FrameStore;
  scale: number;
}

function isPartOfVehicle({ spriteId }: SpritePlacement, { vehicle }: MapFrame): boolean {
  if (!vehicle) return false;
  return spriteId === POINTER_SPRITE_ID || spriteId === getVehicleSprite(vehicle).spriteId;
}

function buildShape(placements: SpritePlacement[], scale: number): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: placements.map(({ lon, lat, ...sprite }, drawOrder) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [wrapLongitude(lon), lat] },
      properties: { ...sprite, scale: sprite.scale * scale, drawOrder },
    })),
  };
}

/** Successive contents share their unchanged sprites, so each is encoded once. */
const spriteUris = new WeakMap<SkImage, string>();

function getSpriteUri(sprite: SkImage): string {
  const uri = spriteUris.get(sprite) ?? `data:image/png;base64,${sprite.encodeToBase64()}`;
  spriteUris.set(sprite, uri);
  return uri;
}

/** Both platforms read `scale` only from an object; iOS ignores an entry that is a plain string. */
function encodeSprites(sprites: MapContent['sprites']) {
  return Object.fromEntries(
    [...sprites].map(([spriteId, sprite]) => [
      spriteId,
      { uri: getSpriteUri(sprite), scale: SPRITE_PIXEL_RATIO },
    ]),
  );
}

function SpriteSource(props: SpriteLayersProps & { id: 'markers' | 'vehicle' }) {
  const { id, content, frameStore, scale } = props;
  const sourceRef = useRef<ShapeSource>(null);
  const getShape = useCallback(
    (frame: MapFrame) => {
      const placements = listSpritePlacements(content, frame).filter(
        (placement) => isPartOfVehicle(placement, frame) === (id === 'vehicle'),
      );
      return buildShape(placements, scale);
    },
    [id, content, scale],
  );
  const sendShape = useCallback(
    (shape: FeatureCollection) =>
      sourceRef.current?.setNativeProps({ id, shape: JSON.stringify(shape) }),
    [id],
  );
  useFrameValue(frameStore, getShape, sendShape);

  return (
    <ShapeSource ref={sourceRef} id={id} shape={EMPTY_SHAPE}>
      <SymbolLayer id={`${id}-symbols`} style={SYMBOL_STYLE} />
    </ShapeSource>
  );
}

/** The vehicle has its own source, so that moving it does not send every marker again. */
export const SpriteLayers = memo(function SpriteLayers(props: SpriteLayersProps) {
  const { sprites } = props.content;
  const images = useMemo(() => encodeSprites(sprites), [sprites]);
  return (
    <>
      <Images images={images} />
      <SpriteSource id="markers" {...props} />
      <SpriteSource id="vehicle" {...props} />
    </>
  );
});
