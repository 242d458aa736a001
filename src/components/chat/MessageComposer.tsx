import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageTextSchema } from '@domain/chat';
import { MAX_MESSAGE_LENGTH } from '@domain/limits';
import Banner from '@/components/ui/Banner';
import ComposerBar from '@/components/ui/ComposerBar';
import { useActiveProfile } from '@/contexts/SessionContext';
import { getChatDraftEntry } from '@/hooks/chat/chatEntries';
import type { Outbox } from '@/hooks/chat/useOutbox';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import { useErrorMessage } from '@/i18n/errorMessages';

type Props = { otherProfileId: string; outbox: Outbox; onSend: (text: string) => void };

/** Owns the draft, so that typing renders nothing outside this component. */
export default function MessageComposer({ otherProfileId, outbox, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const activeProfile = useActiveProfile();
  const canWrite = useCanWrite();
  const [draft, setDraft] = useLocalValue(getChatDraftEntry(activeProfile.id, otherProfileId));
  const validText = messageTextSchema.safeParse(draft).data;

  function sendDraft(): void {
    if (!validText) return;
    onSend(validText);
    setDraft('');
  }

  if (activeProfile.hidden) return <Banner tone="warning" message={t('errors.PROFILE_HIDDEN')} />;
  return (
    <>
      {outbox.hasFailed && (
        <Banner
          tone="error"
          message={outbox.error ? getErrorMessage(outbox.error) : t('chat.unsentMessage')}
          action={canWrite ? { label: t('common.retry'), onPress: outbox.retrySending } : undefined}
        />
      )}
      <ComposerBar
        label={t('chat.messageField')}
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
        characterLimit={MAX_MESSAGE_LENGTH}
        isSendDisabled={!canWrite || !validText}
      />
    </>
  );
}
