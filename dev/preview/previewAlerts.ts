import type { AppNotification } from '@domain/notification';
import { SECOND_MS } from '@domain/time';
import type { AlertService } from '@/services/alertService';
import { createEventChannel } from '@/services/eventChannel';
import { createTextElement } from './previewDialogs';

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

/** `mode` is the page's `?alerts=`: granted or denied. index.html styles the banner. */
export function createPreviewAlerts(mode: string | null): AlertService {
  const openEvents = createEventChannel<AppNotification>();
  let isGranted = mode === 'granted';
  let visibleBanner: HTMLElement | undefined;

  return {
    hasPermission: async () => isGranted,
    async requestPermission() {
      isGranted = mode !== 'denied';
      return isGranted;
    },
    async display({ notification, title, subtitle, body }) {
      const banner = document.createElement('button');
      banner.id = notification.id;
      banner.className = 'alert-banner';
      banner.append(
        createTextElement('strong', title),
        createTextElement('small', subtitle),
        createTextElement('span', body),
      );
      banner.onclick = () => {
        banner.remove();
        openEvents.emit(notification);
      };
      visibleBanner?.remove();
      visibleBanner = document.body.appendChild(banner);
      setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
    },
    cancel: async (notificationId) => document.getElementById(notificationId)?.remove(),
    cancelAll: async () => visibleBanner?.remove(),
    onOpen: openEvents.subscribe,
  };
}
