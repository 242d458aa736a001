import { useRef } from 'react';

type DeferredSheetAction = {
  closeWithAction: (action: () => void) => void;
  /** Call it from the Sheet's `onHidden`. */
  runPendingAction: () => void;
};

/** Holds an action that was selected in a sheet until the sheet's closing animation has ended. */
export function useDeferredSheetAction(closeSheet: () => void): DeferredSheetAction {
  const pendingActionRef = useRef<(() => void) | null>(null);

  function closeWithAction(action: () => void): void {
    pendingActionRef.current = action;
    closeSheet();
  }

  function runPendingAction(): void {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return { closeWithAction, runPendingAction };
}
