import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@domain/catalog';
import ActionMenuSheet from '@/components/ui/ActionMenuSheet';
import ListRow from '@/components/ui/ListRow';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import { selectedLanguageEntry } from '@/hooks/useLanguage';

export default function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [selectedLanguage, setSelectedLanguage] = useLocalValue(selectedLanguageEntry);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function getLabel(language: Language | null): string {
    return language ? t(`catalog.language.${language}`) : t('settings.deviceLanguage');
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        value={getLabel(selectedLanguage)}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('settings.language')}
        actions={[null, ...LANGUAGES].map((language) => ({
          label: getLabel(language),
          isSelected: language === selectedLanguage,
          onPress: () => setSelectedLanguage(language),
        }))}
      />
    </>
  );
}
