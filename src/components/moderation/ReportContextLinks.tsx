import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@domain/moderation';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';

export default function ReportContextLinks({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { targetType, targetId, targetProfileId, postId } = report;
  return (
    <ListSection
      title={t('safety.moderation.context')}
      hint={targetType === 'message' ? t('safety.moderation.chatIsPrivate') : undefined}
    >
      {targetType === 'post' && (
        <ListRow
          icon="feed"
          title={t('safety.moderation.openPost')}
          onPress={() => router.navigate(`/post/${targetId}`)}
        />
      )}
      {targetType === 'comment' && (
        <ListRow
          icon="comment"
          title={t('safety.moderation.openComment')}
          onPress={() => router.navigate(`/post/${postId}?commentId=${targetId}`)}
        />
      )}
      <ListRow
        icon="person"
        title={t('safety.moderation.openProfile')}
        onPress={() => router.navigate(`/profile/${targetProfileId}`)}
      />
    </ListSection>
  );
}
