import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS_VERSION } from '@domain/account';
import LegalDocumentRow from '@/components/settings/LegalDocumentRow';
import AppIcon from '@/components/ui/AppIcon';
import Button from '@/components/ui/Button';
import FieldMessage from '@/components/ui/FieldMessage';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useLanguage } from '@/hooks/useLanguage';

const RULES = [
  { key: 'respect', icon: 'network' },
  { key: 'honesty', icon: 'music' },
  { key: 'safety', icon: 'report' },
] as const;

export default function AcceptTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const language = useLanguage();
  const signOut = useSignOut();
  const [isAccepted, setIsAccepted] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const {
    mutate: createAccount,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: () => api.createAccount({ acceptedTermsVersion: TERMS_VERSION, language }),
  });

  function submitAcceptance(): void {
    setHasSubmitted(true);
    if (isAccepted) createAccount();
  }

  const checkboxIcon = isAccepted ? 'checkboxChecked' : 'checkboxUnchecked';
  const errorMessage = hasSubmitted && !isAccepted ? t('legal.notAccepted') : undefined;
  return (
    <ScrollScreen
      title={t('legal.acceptTitle')}
      subtitle={t('legal.acceptSubtitle')}
      navigationButton="none"
      headerActions={
        <Button variant="text" isCompact label={t('shell.signOut')} onPress={signOut} />
      }
      footer={
        <>
          <ListRow
            role="checkbox"
            aria-checked={isAccepted}
            hasPadding={false}
            title={t('legal.acceptLabel')}
            trailing={<AppIcon name={checkboxIcon} size={28} color="primary" />}
            onPress={() => setIsAccepted(!isAccepted)}
          />
          <FieldMessage errorMessage={errorMessage} />
          <Button
            label={t('common.continue')}
            isLoading={isPending || isSuccess}
            onPress={submitAcceptance}
          />
        </>
      }
    >
      <ListSection>
        {RULES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`legal.rules.${key}.title`)}
            subtitle={t(`legal.rules.${key}.text`)}
          />
        ))}
      </ListSection>
      <ListSection>
        <LegalDocumentRow id="terms" />
        <LegalDocumentRow id="privacy" />
      </ListSection>
    </ScrollScreen>
  );
}
