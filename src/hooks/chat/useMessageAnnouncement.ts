import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageRowData } from '@/components/chat/messageRows';
import { useAnnouncement } from '@/components/ui/accessibility';

/** Speaks a message that arrives in the open conversation, and the status of one that is sent. */
export function useMessageAnnouncement(lastRow: MessageRowData | undefined): void {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const newRow = lastRow && lastRow.time >= openedAt ? lastRow : undefined;
  useAnnouncement(newRow?.isOwn ? t(`chat.status.${newRow.status}`) : newRow?.text);
}
