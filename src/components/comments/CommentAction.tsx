import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

type Props = {
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  onPress: () => void;
};

/** A text button under a comment. The rest of its touch target is the space before the next row. */
export default function CommentAction({
  label,
  accessibilityLabel = label,
  color = 'onSurfaceVariant',
  onPress,
}: Props): ReactElement {
  return (
    <AppPressable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.action}
    >
      <AppText variant="footnote" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({ action: { paddingTop: spacing.xs, paddingRight: spacing.xl } });
