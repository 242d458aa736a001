import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NEARBY_NOTIFICATIONS_PER_DAY } from '@domain/limits';
import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationPrefs,
} from '@domain/notification';
import AppText from '@/components/ui/AppText';
import ListSection from '@/components/ui/ListSection';
import RadiusSlider from '@/components/ui/RadiusSlider';
import SwitchRow from '@/components/ui/SwitchRow';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { spacing } from '@/theme/spacing';
import { NOTIFICATION_ICONS } from './notificationIcons';

const ACTIVITY_KINDS = NOTIFICATION_KINDS.filter((kind) => kind !== 'nearby_post');

type Props = { prefs: NotificationPrefs; onChange: (prefs: NotificationPrefs) => void };

export default function NotificationPrefsSections({ prefs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { city } = useActiveProfile();
  const isOnline = useIsOnline();
  const isRadiusDisabled = !isOnline || !prefs.kinds.nearby_post;

  function renderSwitch(kind: NotificationKind): ReactElement {
    return (
      <SwitchRow
        key={kind}
        icon={NOTIFICATION_ICONS[kind]}
        title={t(`notifications.settings.kind.${kind}`)}
        value={prefs.kinds[kind]}
        isDisabled={!isOnline}
        onChange={(isEnabled) =>
          onChange({ ...prefs, kinds: { ...prefs.kinds, [kind]: isEnabled } })
        }
      />
    );
  }

  const nearbyPostSwitch = renderSwitch('nearby_post');
  return (
    <>
      <ListSection
        title={t('notifications.settings.area')}
        hint={t('notifications.settings.areaHint', {
          city,
          limit: MAX_NEARBY_NOTIFICATIONS_PER_DAY,
        })}
      >
        {nearbyPostSwitch}
        <View style={[styles.radius, isRadiusDisabled && styles.disabled]}>
          <AppText>{t('notifications.settings.radius')}</AppText>
          <RadiusSlider
            label={t('notifications.settings.radius')}
            radiusKm={prefs.nearbyRadiusKm}
            isDisabled={isRadiusDisabled}
            onChange={(nearbyRadiusKm) => onChange({ ...prefs, nearbyRadiusKm })}
          />
        </View>
      </ListSection>
      <ListSection title={t('notifications.settings.activity')}>
        {ACTIVITY_KINDS.map(renderSwitch)}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  radius: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  disabled: { opacity: 0.5 },
});
