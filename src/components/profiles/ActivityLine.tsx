import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getActivityPeriod } from '@domain/activity';
import type { Profile } from '@domain/profile';
import AppText from '@/components/ui/AppText';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { joinDetails } from '@/utils/joinDetails';

type Props = { profile: Profile; hasLevel?: boolean };

/** "Active this week · Advanced · Paid gigs". */
export default function ActivityLine({ profile, hasLevel = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { level, commitment, lastActiveAt } = profile;
  const activityPeriod = getActivityPeriod(lastActiveAt, useCurrentTime());
  const text = joinDetails(
    activityPeriod && t(`profiles.activity.${activityPeriod}`),
    hasLevel && level && t(`catalog.skillLevel.${level}`),
    commitment && t(`catalog.commitment.${commitment}`),
  );
  if (!text) return null;
  return (
    <View style={styles.line}>
      {activityPeriod && <View style={styles.dot} />}
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.capsule, backgroundColor: colors.success },
  text: { flex: 1 },
}));
