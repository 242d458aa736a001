import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMITMENTS, PROFILE_TYPES, SKILL_LEVELS } from '@domain/catalog';
import type { ProfileFilters } from '@domain/geo/profileFilters';
import CatalogSelectField from '@/components/profiles/CatalogSelectField';
import ChipGroup from '@/components/ui/ChipGroup';
import FieldMessage from '@/components/ui/FieldMessage';
import SectionLabel from '@/components/ui/SectionLabel';
import SwitchRow from '@/components/ui/SwitchRow';
import { spacing } from '@/theme/spacing';

type ChipFieldProps<T> = {
  label: string;
  allValues: readonly T[];
  getValueLabel: (value: T) => string;
  values: T[];
  onChange: (values: T[]) => void;
};

function ChipField<T extends string>({
  label,
  allValues,
  getValueLabel,
  values,
  onChange,
}: ChipFieldProps<T>): ReactElement {
  const options = allValues.map((value) => ({ value, label: getValueLabel(value) }));
  return (
    <View style={styles.field}>
      <SectionLabel label={label} />
      <ChipGroup isMultiple options={options} values={values} onValuesChange={onChange} />
    </View>
  );
}

type Props = { filters: ProfileFilters; onChange: (filters: ProfileFilters) => void };

export default function ProfileFilterFields({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <ChipField
        label={t('map.filters.types')}
        allValues={PROFILE_TYPES}
        getValueLabel={(type) => t(`catalog.profileType.${type}`)}
        values={filters.types}
        onChange={(types) => onChange({ ...filters, types })}
      />
      <View style={styles.field}>
        <CatalogSelectField
          catalog="instrument"
          values={filters.instruments}
          onChange={(instruments) => onChange({ ...filters, instruments })}
        />
        {filters.types.includes('band') && filters.instruments.length > 0 && (
          <FieldMessage hint={t('map.filters.bandInstrumentsHint')} />
        )}
      </View>
      <CatalogSelectField
        catalog="genre"
        values={filters.genres}
        onChange={(genres) => onChange({ ...filters, genres })}
      />
      <ChipField
        label={t('map.filters.levels')}
        allValues={SKILL_LEVELS}
        getValueLabel={(level) => t(`catalog.skillLevel.${level}`)}
        values={filters.levels}
        onChange={(levels) => onChange({ ...filters, levels })}
      />
      <ChipField
        label={t('map.filters.commitments')}
        allValues={COMMITMENTS}
        getValueLabel={(commitment) => t(`catalog.commitment.${commitment}`)}
        values={filters.commitments}
        onChange={(commitments) => onChange({ ...filters, commitments })}
      />
      <View>
        <SwitchRow
          hasPadding={false}
          title={t('map.filters.substitute')}
          value={filters.isSubstitute}
          onChange={(isSubstitute) => onChange({ ...filters, isSubstitute })}
        />
        <SwitchRow
          hasPadding={false}
          title={t('map.filters.recentlyActive')}
          value={filters.isRecentlyActive}
          onChange={(isRecentlyActive) => onChange({ ...filters, isRecentlyActive })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
  field: { gap: spacing.xs },
});
