import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POST_CATEGORIES } from '@domain/catalog';
import ChipGroup from '@/components/ui/ChipGroup';
import type { PostFormControl } from '@/hooks/composer/useDraftForm';

export default function CategoryField({ control }: { control: PostFormControl }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'category' }).field;
  const options = POST_CATEGORIES.map((category) => ({
    value: category,
    label: t(`catalog.postCategory.${category}`),
  }));
  return <ChipGroup options={options} value={value} onChange={onChange} />;
}
