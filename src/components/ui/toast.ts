import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// `toast` is an object so that repeating a message changes the state and restarts the timeout.
export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Shows `message` in the ToastHost, replacing the current toast, and announces it. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
