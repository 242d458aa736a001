import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import Button from './Button';
import Sheet from './Sheet';

type Props = DateTimePickerProps & { children: ReactNode };

/** Presents an inline date picker. Done also accepts a suggested value that was not adjusted. */
export default function DateTimeSheet({
  isVisible,
  title,
  value,
  onChange,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  function confirmValue(): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
    >
      {children}
    </Sheet>
  );
}
