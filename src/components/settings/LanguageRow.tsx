import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@domain/catalog';
import ActionMenuSheet from '@/components/ui/ActionMenuSheet';
import ListRow from '@/components/ui/ListRow';
import { chosenLanguageEntry } from '@/hooks/settings/useLanguage';
import { useLocalValue } from '@/hooks/storage/useLocalValue';

export default function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [chosenLanguage, chooseLanguage] = useLocalValue(chosenLanguageEntry);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function getLabel(language: Language | null): string {
    return language ? t(`catalog.language.${language}`) : t('settings.deviceLanguage');
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        value={getLabel(chosenLanguage)}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('settings.language')}
        actions={[null, ...LANGUAGES].map((language) => ({
          label: getLabel(language),
          isSelected: language === chosenLanguage,
          onPress: () => chooseLanguage(language),
        }))}
      />
    </>
  );
}
