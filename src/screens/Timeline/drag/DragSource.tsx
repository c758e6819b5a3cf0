import { type ReactNode, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useTimeline } from '../TimelineContext';
import type { DragItem } from './createDragStore';

const LONG_PRESS_MS = 350;

/** Each trigger leaves the surrounding list's own direction of scrolling free. */
const TRIGGERS = {
  /** Starts before the scroll view's touch slop of 8 to 10 points is reached. */
  handle: { createPan: () => Gesture.Pan().minDistance(4), touchAction: 'none' },
  longPress: {
    createPan: () => Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS),
    touchAction: 'pan-y',
  },
  verticalMove: { createPan: () => Gesture.Pan().activeOffsetY([-6, 6]), touchAction: 'pan-x' },
} as const;

interface DragSourceProps {
  item: DragItem;
  trigger: keyof typeof TRIGGERS;
  isEnabled: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * Starts a drag of `item`. FlashList can recycle this view for another item during the drag, so
 * only the start reads `item`.
 */
export function DragSource({ item, trigger, isEnabled, children, style }: DragSourceProps) {
  const { store, pointer } = useTimeline().drag;
  const { createPan, touchAction } = TRIGGERS[trigger];

  const gesture = useMemo(() => {
    const { startDrag, movePointer, endDrag } = store.getState();
    const startItemDrag = (pointerY: number) => startDrag(item, pointerY);
    return createPan()
      .enabled(isEnabled)
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        'worklet';
        pointer.set({ x, y });
        scheduleOnRN(startItemDrag, y);
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        'worklet';
        pointer.set({ x, y });
        scheduleOnRN(movePointer, y);
      })
      .onEnd((_, isCompleted) => {
        'worklet';
        scheduleOnRN(endDrag, isCompleted ? 'dropped' : 'cancelled');
      });
  }, [store, pointer, item, createPan, isEnabled]);

  return (
    <GestureDetector gesture={gesture} touchAction={touchAction}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
