/** Why a request to a hosted service failed. A later request can succeed. */
export type RequestFailure = 'offline' | 'timeout' | 'refused' | 'rateLimited' | 'unavailable';

/** `noRoute` and `farFromRoad` are the router's answers; repeating the request does not help. */
export type RouteFailure = RequestFailure | 'noRoute' | 'farFromRoad';

export type RequestResult<Value, Failure = RequestFailure> =
  { ok: true; value: Value } | { ok: false; failure: Failure };

export function isRequestFailure(failure: RouteFailure | null): failure is RequestFailure {
  return failure !== null && failure !== 'noRoute' && failure !== 'farFromRoad';
}
