import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import SwitchRow from '@/components/ui/SwitchRow';
import type { PostFormControl } from '@/hooks/composer/useDraftForm';
import { useOwnWhatsAppNumber } from '@/hooks/profiles/useOwnWhatsAppNumber';

type Props = { control: PostFormControl; profileId: string };

export default function WhatsAppSwitch({ control, profileId }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: whatsAppNumber, error } = useOwnWhatsAppNumber(profileId);
  const { value, onChange } = useController({ control, name: 'showWhatsapp' }).field;

  function getSubtitle(): string {
    if (whatsAppNumber === null) return t('composer.whatsApp.numberRequired');
    if (whatsAppNumber === undefined && error) return t('composer.whatsApp.loadFailed');
    return t('composer.whatsApp.hint');
  }

  return (
    <Card hasPadding={false}>
      <SwitchRow
        icon="whatsApp"
        title={t('composer.whatsApp.label')}
        subtitle={getSubtitle()}
        value={value}
        // It can always be turned off, because the number may have been removed since.
        isDisabled={!whatsAppNumber && !value}
        onChange={onChange}
      />
    </Card>
  );
}
