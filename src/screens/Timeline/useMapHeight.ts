import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_BAR_HEIGHT } from './layout';

/** The share of the window that shows the route, below the top bar. */
const ROUTE_HEIGHT_SHARE = 0.19;

/** The distance from the top of the window to the white page that overlaps the map. */
export function useMapHeight(): number {
  const { height } = useWindowDimensions();
  return useSafeAreaInsets().top + TOP_BAR_HEIGHT + Math.round(height * ROUTE_HEIGHT_SHARE);
}
