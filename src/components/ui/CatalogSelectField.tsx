import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GENRES, INSTRUMENTS, type Genre, type Instrument } from '@domain/catalog';
import { spacing } from '@/theme/spacing';
import { joinAccessibilityLabel } from './accessibility';
import Button from './Button';
import ChipGroup from './ChipGroup';
import SectionLabel from './SectionLabel';

type CatalogIds = { instrument: Instrument; genre: Genre };

const CATALOGS: { [Name in keyof CatalogIds]: readonly CatalogIds[Name][] } = {
  instrument: INSTRUMENTS,
  genre: GENRES,
};
const COLLAPSED_OPTION_COUNT = 8;

type Props<Name extends keyof CatalogIds> = {
  catalog: Name;
  /** Defaults to "Instruments" or "Genres". */
  label?: string;
  values: readonly CatalogIds[Name][];
  onChange: (values: CatalogIds[Name][]) => void;
};

/** A multi-select of instruments or genres. It expands inline, so it also works inside a sheet. */
export default function CatalogSelectField<Name extends keyof CatalogIds>({
  catalog,
  label,
  values,
  onChange,
}: Props<Name>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const catalogName: keyof CatalogIds = catalog;
  const fieldLabel = label ?? t(`profileForm.catalog.${catalogName}`);
  const optionLabels = t(`catalog.${catalogName}`, { returnObjects: true }) as Record<
    CatalogIds[Name],
    string
  >;
  const toggleLabel = isExpanded ? t('profileForm.catalog.showFewer') : t('common.seeAll');
  const options = CATALOGS[catalog]
    .filter((id, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || values.includes(id))
    .map((id) => ({ value: id, label: optionLabels[id] }));

  return (
    <View style={styles.field}>
      <SectionLabel
        label={fieldLabel}
        detail={
          values.length > 0
            ? t('profileForm.catalog.selected', { count: values.length })
            : undefined
        }
      />
      <ChipGroup isMultiple options={options} values={values} onValuesChange={onChange}>
        <Button
          variant="text"
          isCompact
          label={toggleLabel}
          accessibilityLabel={joinAccessibilityLabel(toggleLabel, fieldLabel)}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  toggle: { paddingHorizontal: spacing.sm },
});
