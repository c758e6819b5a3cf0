import type { Coordinates, RequestResult, RoadRoute, RouteFailure, Vehicle } from '@/types';

export interface Router {
  /** Never rejects. The geometry starts and ends on the roads nearest to `from` and `to`. */
  route(
    vehicle: Vehicle,
    from: Coordinates,
    to: Coordinates,
  ): Promise<RequestResult<RoadRoute, RouteFailure>>;
}
