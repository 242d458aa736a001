import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ENGAGEMENTS, type PostCategory } from '@domain/catalog';
import CatalogSelectField from '@/components/ui/CatalogSelectField';
import OptionalChoiceField from '@/components/ui/OptionalChoiceField';
import type { PostFormControl } from '@/hooks/composer/useDraftForm';

type Props = { control: PostFormControl; category: PostCategory };

export default function SeekingFields({ control, category }: Props): ReactElement {
  const { t } = useTranslation();
  const instruments = useController({ control, name: 'instruments' }).field;
  const genres = useController({ control, name: 'genres' }).field;
  const engagement = useController({ control, name: 'engagement' }).field;
  const instrumentsLabel =
    category === 'seeking_band' ? t('composer.instrumentsPlayed') : t('composer.instrumentsNeeded');
  const engagementOptions = ENGAGEMENTS.map((value) => ({
    value,
    label: t(`catalog.engagement.${value}`),
  }));

  return (
    <>
      <CatalogSelectField
        catalog="instrument"
        label={instrumentsLabel}
        values={instruments.value}
        onChange={instruments.onChange}
      />
      <CatalogSelectField catalog="genre" values={genres.value} onChange={genres.onChange} />
      <OptionalChoiceField
        label={t('composer.engagement')}
        options={engagementOptions}
        value={engagement.value}
        onChange={engagement.onChange}
      />
    </>
  );
}
