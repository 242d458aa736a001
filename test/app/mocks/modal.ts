import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

let presentedModalCount = 0;

export function getPresentedModalCount() {
  return presentedModalCount;
}

/** Like the native modal, it is dismissed after the commit that hides it. Only iOS reports that. */
export default function Modal(props) {
  const { visible = true, onDismiss } = props;
  const finishDismissal = useEffectEvent(() => {
    presentedModalCount -= 1;
    // `visible` is still true for a modal that was unmounted, which receives no event.
    if (Platform.OS === 'ios' && !visible) onDismiss?.();
  });

  useEffect(() => {
    if (!visible) return;
    presentedModalCount += 1;
    return () => finishDismissal();
  }, [visible]);

  return visible ? createElement('Modal', props) : null;
}
