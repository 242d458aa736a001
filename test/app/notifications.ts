import { EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { doc, writeBatch } from 'firebase/firestore/lite';
import { HOUR_MS } from '@domain/time';
import { createTestId } from '@test/support/builders';
import { adminFirestore, fetchStoredDocuments } from './adminFirestore';
import { device } from './device';

/** A connection request's notification, as a push carries it. */
export function buildTestNotification(actor, recipient, overrides = {}) {
  return {
    id: createTestId(),
    recipientProfileId: recipient.id,
    actorProfileId: actor.id,
    kind: 'connection',
    targetType: 'profile',
    targetId: actor.id,
    postId: null,
    connectionEvent: 'requested',
    read: false,
    createdAt: Date.now(),
    purgeAt: null,
    ...overrides,
  };
}

/** Stores more unread notifications than a test could cause through the callables in good time. */
export function storeUnreadNotifications(actor, recipient, notificationCount) {
  const batch = writeBatch(adminFirestore);
  for (let index = 0; index < notificationCount; index += 1) {
    const createdAt = new Date(Date.now() - HOUR_MS - index);
    const notification = buildTestNotification(actor, recipient, { createdAt });
    batch.set(doc(adminFirestore, 'notifications', notification.id), notification);
  }
  return batch.commit();
}

/** Also finds the bell of a tab that another screen covers. */
export function findBell(expectedCount) {
  const label = expectedCount === 0 ? 'Notifications' : `Notifications, ${expectedCount}`;
  return screen.findByLabelText(label, { includeHiddenElements: true });
}

/** Waits for a visible system notification that has the `expected` fields, and returns it. */
export function findLocalAlert(expected) {
  const matcher = expect.objectContaining(expected);
  return waitFor(() => {
    expect(device.alerts.visible).toContainEqual(matcher);
    return device.alerts.visible.find((alert) => matcher.asymmetricMatch(alert));
  });
}

export function pressLocalAlert(notification) {
  const event = { type: EventType.PRESS, detail: { notification } };
  act(() => void device.alerts.eventHandlers.foreground(event));
}

export function waitForRegisteredDevices(deviceToken, expected) {
  return waitFor(async () => {
    const devices = await fetchStoredDocuments('pushDevices', 'deviceToken', deviceToken);
    expect(devices).toMatchObject(expected);
  });
}
