import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import ChipGroup from './ChipGroup';
import SectionLabel from './SectionLabel';

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T | null) => void;
};

/** A single choice that a second press clears. */
export default function OptionalChoiceField<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View style={styles.field}>
      <SectionLabel label={label} />
      <ChipGroup
        options={options}
        value={value}
        onChange={(pressedValue: T) => onChange(pressedValue === value ? null : pressedValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
