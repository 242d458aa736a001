import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePushRegistration } from '@/hooks/notifications/pushRegistration';
import { useAlertPermission } from '@/hooks/notifications/useAlertPermission';
import { useIncomingAlerts } from '@/hooks/notifications/useIncomingAlerts';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';

function AlertReceiver(): null {
  usePushRegistration();
  useIncomingAlerts();
  return null;
}

/** Connects the system's alerts to the signed-in account. Mount it once. It draws nothing. */
export default function AlertController(): ReactElement | null {
  const { alerts, push } = useServices();
  const { status, requestPermission } = useAlertPermission();
  const openNotification = useOpenNotification();
  const isInConversation = usePathname().startsWith('/chat/');

  const handleOpen = useEffectEvent(openNotification);
  useEffect(() => alerts.onOpen((notification) => handleOpen(notification)), [alerts]);
  useEffect(() => push.onOpen((notification) => handleOpen(notification)), [push]);

  // The system prompts only once, so ask when the user has a reply to wait for.
  useEffect(() => {
    if (isInConversation && status === 'requestable') requestPermission();
  }, [isInConversation, status, requestPermission]);

  return status === 'granted' ? <AlertReceiver /> : null;
}
