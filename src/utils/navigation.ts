import { router } from 'expo-router';

/** A screen opened by a link or a notification has no history, so it returns to the root route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen that is pushed over the tabs. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
}
