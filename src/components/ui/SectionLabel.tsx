import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import AppText from './AppText';

type Props = {
  label: string;
  /** Right-aligned text, such as the counter "2 / 9". */
  detail?: string;
  detailColor?: ColorName;
  /** false for the label of a form field. */
  isHeading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function SectionLabel({
  label,
  detail,
  detailColor = 'onSurfaceVariant',
  isHeading = true,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <AppText
        role={isHeading ? 'heading' : undefined}
        variant="label"
        color="onSurfaceVariant"
        style={styles.label}
      >
        {label}
      </AppText>
      {!!detail && (
        <AppText variant="caption" color={detailColor}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
