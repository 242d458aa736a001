import { useRef, type DOMAttributes } from 'react';
import type { Pixel } from './projection';

const DRAG_THRESHOLD = 4;

type Callbacks = { onDrag?: (delta: Pixel) => void; onDragEnd?: () => void; onPress?: () => void };

/** Tells a drag from a press. Without `onDrag`, a drag goes to the parent element. */
export function usePointerDrag({ onDrag, onDragEnd, onPress }: Callbacks): DOMAttributes<Element> {
  const gestureRef = useRef<(Pixel & { isDragging: boolean }) | null>(null);
  return {
    onPointerDown(event) {
      if (!onDrag) return;
      event.stopPropagation();
      gestureRef.current = { x: event.clientX, y: event.clientY, isDragging: false };
    },
    onPointerMove(event) {
      const gesture = gestureRef.current;
      if (!gesture || event.buttons === 0) return;
      event.stopPropagation();
      const delta = { x: event.clientX - gesture.x, y: event.clientY - gesture.y };
      if (!gesture.isDragging && Math.hypot(delta.x, delta.y) < DRAG_THRESHOLD) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      gestureRef.current = { x: event.clientX, y: event.clientY, isDragging: true };
      onDrag?.(delta);
    },
    onLostPointerCapture: onDragEnd,
    onClick(event) {
      event.stopPropagation();
      if (!gestureRef.current?.isDragging) onPress?.();
      gestureRef.current = null;
    },
  };
}
