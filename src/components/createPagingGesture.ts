import { Directions, Gesture } from 'react-native-gesture-handler';

/** Calls `onPage` with 1 for a swipe to the left, and with −1 for one to the right. */
export function createPagingGesture(onPage: (offset: number) => void) {
  const createSwipe = (direction: number, offset: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onPage(offset));
  return Gesture.Race(createSwipe(Directions.LEFT, 1), createSwipe(Directions.RIGHT, -1));
}
