import type { Leg, Photo, Position, Stop } from '@/types';

export function toStopRow(projectId: string, stop: Stop) {
  return {
    projectId,
    id: stop.id,
    stopIndex: stop.index,
    lat: stop.lat,
    lon: stop.lon,
    placeName: stop.placeName,
    nameSource: stop.nameSource,
    city: stop.city,
    area: stop.area,
    spot: stop.spot,
    caption: stop.caption,
    arrivedAt: stop.arrivedAt,
    departedAt: stop.departedAt,
    source: stop.source,
    markerStyle: stop.markerOverride?.markerStyle ?? null,
    markerEmoji: stop.markerOverride?.emoji ?? null,
    isPinnedByUser: Number(stop.isPinnedByUser),
  };
}

export type StopRow = ReturnType<typeof toStopRow>;

export function toStop({ projectId, stopIndex, markerStyle, markerEmoji, ...row }: StopRow): Stop {
  return {
    ...row,
    index: stopIndex,
    markerOverride: markerStyle === null ? null : { markerStyle, emoji: markerEmoji },
    isPinnedByUser: Boolean(row.isPinnedByUser),
  };
}

/** `photoIndex` is the photo's index in `Journey.photos`. */
export function toPhotoRow(projectId: string, photo: Photo, photoIndex: number) {
  return {
    projectId,
    id: photo.id,
    photoIndex,
    assetUri: photo.assetUri,
    takenAt: photo.takenAt,
    lat: photo.lat,
    lon: photo.lon,
    stopId: photo.stopId,
    orderInStop: photo.orderInStop,
    importOrder: photo.importOrder,
    isMissing: Number(photo.isMissing),
    isMovedByUser: Number(photo.isMovedByUser),
  };
}

export type PhotoRow = ReturnType<typeof toPhotoRow>;

export function toPhoto({ projectId, photoIndex, ...row }: PhotoRow): Photo {
  return { ...row, isMissing: Boolean(row.isMissing), isMovedByUser: Boolean(row.isMovedByUser) };
}

export function toLegRow(projectId: string, leg: Leg) {
  return {
    projectId,
    id: leg.id,
    fromStopId: leg.fromStopId,
    toStopId: leg.toStopId,
    vehicle: leg.vehicle,
    drawMode: leg.drawMode,
    distanceM: leg.distanceM,
    routeStatus: leg.routeStatus,
    routeFailure: leg.routeFailure,
    isChosenByUser: Number(leg.isChosenByUser),
    geometry: JSON.stringify(leg.geometry),
  };
}

export type LegRow = ReturnType<typeof toLegRow>;

export function toLeg({ projectId, ...row }: LegRow): Leg {
  return {
    ...row,
    isChosenByUser: Boolean(row.isChosenByUser),
    geometry: JSON.parse(row.geometry) as Position[],
  };
}
