import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenuSheet, { type MenuAction } from './ActionMenuSheet';
import IconButton from './IconButton';

type Props = { actions: readonly MenuAction[]; title?: string; isLoading?: boolean };

/** A header's "More options" button with the sheet that it opens. */
export default function ActionMenuButton({ actions, title, isLoading }: Props): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="more"
        label={t('common.moreOptions')}
        isLoading={isLoading}
        onPress={() => setIsVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}
