import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeDuplicates } from '@domain/arrays';
import { splitTextSegments } from '@domain/textSegments';
import ActionMenuSheet, { type MenuAction } from '@/components/ui/ActionMenuSheet';
import { showToast } from '@/components/ui/toast';
import { useSafetyActions } from '@/hooks/safety/useSafetyActions';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { MessageRowData } from './messageRows';

type Props = {
  row: MessageRowData;
  conversationId: string;
  isVisible: boolean;
  onClose: () => void;
  onDiscard: (messageId: string) => void;
};

function extractUrls(text: string): string[] {
  const segments = splitTextSegments(text);
  return removeDuplicates(segments.flatMap((segment) => ('url' in segment ? segment.url : [])));
}

export default function MessageMenu({
  row,
  conversationId,
  onDiscard,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { buildReportAction } = useSafetyActions();

  async function copyText(): Promise<void> {
    await setStringAsync(row.text);
    showToast(t('common.copied'));
  }

  const actions: MenuAction[] = [{ label: t('common.copy'), icon: 'copy', onPress: copyText }];
  // A screen reader treats the bubble as one element, so it reaches the links through this menu.
  for (const url of extractUrls(row.text)) {
    const label = t('chat.openLink', { link: url });
    actions.push({ label, icon: 'externalLink', onPress: () => openLink(url) });
  }
  if (!row.isOwn) actions.push(buildReportAction({ type: 'message', id: row.id, conversationId }));
  if (row.status === 'failed') {
    const label = t('common.discard');
    actions.push({ label, icon: 'delete', isDestructive: true, onPress: () => onDiscard(row.id) });
  }

  return <ActionMenuSheet actions={actions} {...sheetProps} />;
}
