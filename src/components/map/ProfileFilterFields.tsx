import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMITMENTS, PROFILE_TYPES, SKILL_LEVELS } from '@domain/catalog';
import type { ProfileFilters } from '@domain/geo/profileFilters';
import CatalogSelectField from '@/components/ui/CatalogSelectField';
import FieldMessage from '@/components/ui/FieldMessage';
import MultipleChoiceField from '@/components/ui/MultipleChoiceField';
import SwitchRow from '@/components/ui/SwitchRow';
import { spacing } from '@/theme/spacing';

type Props = { filters: ProfileFilters; onChange: (filters: ProfileFilters) => void };

export default function ProfileFilterFields({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <MultipleChoiceField
        label={t('map.filters.types')}
        options={PROFILE_TYPES.map((value) => ({
          value,
          label: t(`catalog.profileType.${value}`),
        }))}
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
      <MultipleChoiceField
        label={t('map.filters.levels')}
        options={SKILL_LEVELS.map((value) => ({ value, label: t(`catalog.skillLevel.${value}`) }))}
        values={filters.levels}
        onChange={(levels) => onChange({ ...filters, levels })}
      />
      <MultipleChoiceField
        label={t('map.filters.commitments')}
        options={COMMITMENTS.map((value) => ({ value, label: t(`catalog.commitment.${value}`) }))}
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
