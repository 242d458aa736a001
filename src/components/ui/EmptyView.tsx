import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Button from './Button';
import type { IconName } from './icons';

// In a shorter window the illustration would push the action under the tab capsule.
const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 700;

type Props = {
  /** Omit it where other content leaves no room for the illustration. */
  icon?: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** An alternative to `action`, such as a text button. */
  children?: ReactNode;
};

export default function EmptyView({ icon, title, message, action, children }: Props): ReactElement {
  const styles = useStyles();
  const hasIllustration = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION;
  return (
    <View style={styles.container}>
      {hasIllustration && icon && (
        <View style={styles.ring}>
          <View style={styles.ring}>
            <View style={styles.iconCircle}>
              <AppIcon name={icon} size={32} color="primary" />
            </View>
          </View>
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText variant="subhead" color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
      {!!children && <View style={styles.alternative}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  ring: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.capsule,
  },
  iconCircle: {
    padding: spacing.xl,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryContainer,
  },
  alternative: { marginTop: -spacing.lg },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm },
}));
