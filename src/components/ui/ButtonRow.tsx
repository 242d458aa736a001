import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/spacing';

type Props = {
  children: ReactNode;
  /** Follows the buttons and keeps its own width, such as an IconButton. */
  trailing?: ReactNode;
};

/** Buttons that share a row, and stack when their labels do not fit side by side. */
export default function ButtonRow({ children, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
