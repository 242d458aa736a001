import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import SelectableChip from './SelectableChip';

type SingleSelection<T> = {
  isMultiple?: false;
  value: T | null | undefined;
  onChange: (value: T) => void;
};
type MultipleSelection<T> = {
  isMultiple: true;
  values: readonly T[];
  onValuesChange: (values: T[]) => void;
};

type Props<T> = (SingleSelection<T> | MultipleSelection<T>) & {
  options: readonly { value: T; label: string }[];
  /** Scrolls in one row from screen edge to screen edge instead of wrapping. */
  isScrollable?: boolean;
  /** Follows the last chip, for example a "See all" button. */
  children?: ReactNode;
};

export default function ChipGroup<T extends string | number>(props: Props<T>): ReactElement {
  const gutter = useScreenGutter();
  const role = props.isMultiple ? 'checkbox' : 'radio';

  function isSelected(value: T): boolean {
    return props.isMultiple ? props.values.includes(value) : props.value === value;
  }

  function selectValue(value: T): void {
    if (!props.isMultiple) props.onChange(value);
    else if (isSelected(value)) props.onValuesChange(props.values.filter((item) => item !== value));
    else props.onValuesChange([...props.values, value]);
  }

  const chips = props.options.map(({ value, label }) => (
    <SelectableChip
      key={value}
      role={role}
      label={label}

      isSelected={isSelected(value)}
      onPress={() => selectValue(value)}
    />
  ));

  if (!props.isScrollable) {
    return (
      <View style={styles.wrappingRow}>
        {chips}
        {props.children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter, gap: spacing.sm }}
    >
      {chips}
      {props.children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // No row gap: each chip's touch target is taller than its capsule.
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0 },
});
