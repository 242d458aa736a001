import { router } from 'expo-router';

/** Closes every screen that is pushed over the tabs. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
}
