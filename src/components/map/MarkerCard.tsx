import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getProfileGroup } from '@domain/catalog';
import type { Profile } from '@domain/profile';
import ActivityLine from '@/components/profiles/ActivityLine';
import { joinAccessibilityLabel, useAnnouncement } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import TruncatedText from '@/components/ui/TruncatedText';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { useOpenProfile } from '@/hooks/profiles/useOpenProfile';
import { useIsOwnProfile } from '@/hooks/session/useIsOwnProfile';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { spacing } from '@/theme/spacing';
import { joinDetails } from '@/utils/joinDetails';
import { describeMusic } from './describeProfile';
import FloatingCard from './FloatingCard';

export default function MarkerCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isOwnProfile = useIsOwnProfile(profile.id);
  const isSuspended = useIsSuspended();
  const openProfile = useOpenProfile();
  const getDistanceLabel = useDistanceLabel();

  const { id, name, type, level } = profile;
  const [videoId] = profile.youtubeIds;
  const overline = joinDetails(t(`catalog.profileType.${type}`), getDistanceLabel(profile));
  const summary = joinDetails(describeMusic(profile, t), level && t(`catalog.skillLevel.${level}`));
  const accessibilityLabel = joinAccessibilityLabel(name, overline, summary);
  useAnnouncement(accessibilityLabel);

  return (
    <FloatingCard>
      <AppPressable
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={t('map.card.viewProfile')}
        onPress={() => openProfile(profile)}
        style={styles.header}
      >
        <Avatar profile={profile} size="large" />
        <View style={styles.text}>
          <TruncatedText variant="label" color={getProfileGroup(type)} lineCount={1}>
            {overline}
          </TruncatedText>
          <TruncatedText variant="heading" lineCount={2}>
            {name}
          </TruncatedText>
          <TruncatedText variant="subhead" color="onSurfaceVariant" lineCount={1}>
            {summary || `@${profile.handle}`}
          </TruncatedText>
        </View>
        <AppIcon name="chevronRight" size={20} color="onSurfaceVariant" />
      </AppPressable>
      <ActivityLine profile={profile} />
      <ButtonRow>
        {videoId ? (
          <Button
            isCompact
            variant="secondary"
            icon="play"
            label={t('map.card.listen')}
            onPress={() => router.navigate(`/video/${videoId}`)}
          />
        ) : (
          <Button
            isCompact
            variant="secondary"
            label={t('map.card.viewProfile')}
            onPress={() => openProfile(profile)}
          />
        )}
        {!isOwnProfile && (
          <Button
            isCompact
            icon="chat"
            label={t('map.card.message')}
            isDisabled={isSuspended}
            onPress={() => router.navigate(`/chat/${id}`)}
          />
        )}
      </ButtonRow>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
