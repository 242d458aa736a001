import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EditProfileButton from '@/components/profiles/EditProfileButton';
import ProfileHeading from '@/components/profiles/ProfileHeading';
import ProfileSwitcherSheet from '@/components/profiles/ProfileSwitcherSheet';
import ProfileVisibilityBanner from '@/components/profiles/ProfileVisibilityBanner';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { spacing } from '@/theme/spacing';

export default function ActiveProfileSummary(): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const isModerator = useAccountData().account.role === 'moderator';
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  return (
    <View style={styles.summary}>
      <ProfileHeading profile={profile} />
      {!!profile.bio && <AppText numberOfLines={2}>{profile.bio}</AppText>}
      <ProfileVisibilityBanner profile={profile} />
      <ButtonRow>
        <EditProfileButton isCompact />
        <Button
          variant="secondary"
          isCompact
          icon="switchProfile"
          label={t('shell.switchProfile')}
          onPress={() => setIsSwitcherVisible(true)}
        />
      </ButtonRow>
      {isModerator && (
        <Card hasPadding={false}>
          <ListRow
            icon="moderation"
            title={t('profiles.me.moderation')}
            subtitle={t('profiles.me.moderationHint')}
            onPress={() => router.navigate('/moderation')}
          />
        </Card>
      )}
      <ProfileSwitcherSheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md, paddingBottom: spacing.sm } });
