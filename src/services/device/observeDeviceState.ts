import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Observable } from './Device';

function toObservable<Value>(store: StoreApi<Value>): Observable<Value> {
  return { getValue: store.getState, subscribe: (listener) => store.subscribe(() => listener()) };
}

/** Online until the system says otherwise: a request that fails is retried anyway. */
export function observeIsOnline(): Observable<boolean> {
  const store = createStore<boolean>(() => true);
  const applyNetworkState = ({ isConnected, isInternetReachable }: NetworkState) =>
    store.setState(isConnected !== false && isInternetReachable !== false);

  let hasReceivedEvent = false;
  addNetworkStateListener((networkState) => {
    hasReceivedEvent = true;
    applyNetworkState(networkState);
  });
  // Android sends no event for an app that starts offline.
  getNetworkStateAsync().then((networkState) => {
    if (!hasReceivedEvent) applyNetworkState(networkState);
  }, console.warn);

  return toObservable(store);
}

/** iOS is `inactive` under a system dialog or the control centre, where the app keeps running. */
export function observeIsForeground(): Observable<boolean> {
  const store = createStore<boolean>(() => true);
  AppState.addEventListener('change', (state) => store.setState(state !== 'background'));
  return toObservable(store);
}
