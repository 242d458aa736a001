import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import ChipGroup from './ChipGroup';
import SectionLabel from './SectionLabel';

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string }[];
  values: readonly T[];
  onChange: (values: T[]) => void;
};

export default function MultipleChoiceField<T extends string>({
  label,
  options,
  values,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View style={styles.field}>
      <SectionLabel label={label} />
      <ChipGroup isMultiple options={options} values={values} onValuesChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
