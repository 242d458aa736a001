import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import Card from '@/components/ui/Card';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useChangeConnection } from '@/hooks/network/networkQueries';
import type { NetworkMember } from '@/hooks/network/useNetworkMembers';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { spacing } from '@/theme/spacing';
import MemberRow from './MemberRow';

export default function ReceivedRequestCard({ id, profile }: NetworkMember): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canWrite = useCanWrite();
  const changeConnection = useChangeConnection(id);
  const name = profile?.name ?? t('common.deletedProfile');
  return (
    <Card style={styles.card}>
      <MemberRow profile={profile} />
      {!!profile?.bio && (
        <AppText variant="subhead" color="onSurfaceVariant" numberOfLines={2} style={styles.bio}>
          {profile.bio}
        </AppText>
      )}
      <ButtonRow>
        {profile && (
          <Button
            isCompact
            label={t('network.button.received')}
            accessibilityLabel={t('network.acceptLabel', { name })}
            isDisabled={!canWrite}
            onPress={() => changeConnection('acceptConnection')}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('network.decline')}
          accessibilityLabel={t('network.declineLabel', { name })}
          isDisabled={!isOnline}
          onPress={() => changeConnection('declineConnection')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row brings vertical padding of its own.
  card: { paddingTop: 6, marginVertical: 6 },
  bio: { marginBottom: spacing.md },
});
