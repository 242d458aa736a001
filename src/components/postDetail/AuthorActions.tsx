import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSeekingCategory } from '@domain/catalog';
import { POST_DURATIONS_DAYS } from '@domain/limits';
import type { Post, PostState } from '@domain/post';
import ActionMenuSheet from '@/components/ui/ActionMenuSheet';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import { useRenewPost, useSetPostFilled } from '@/hooks/postDetail/postMutations';
import { usePostInterests } from '@/hooks/postDetail/usePostInterests';
import { useCanWrite } from '@/hooks/session/useCanWrite';

type Props = { post: Post; state: PostState };

export default function AuthorActions({ post, state }: Props): ReactElement {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const renewal = useRenewPost(post);
  const filledChange = useSetPostFilled(post);
  const { interestCount } = usePostInterests(post);
  const [isDurationMenuVisible, setIsDurationMenuVisible] = useState(false);
  const isSeeking = isSeekingCategory(post.category);
  const isFilled = state === 'filled';
  const buttonProps = { isCompact: true, variant: 'secondary', isDisabled: !canWrite } as const;

  return (
    <>
      <ListSection>
        {isSeeking && state === 'active' && (
          <ListRow
            icon="radius"
            title={t('posts.matches.title')}
            subtitle={t('posts.matches.hint')}
            onPress={() => router.navigate(`/post/${post.id}/matches`)}
          />
        )}
        <ListRow
          icon="star"
          title={t('posts.interest.title')}
          value={String(interestCount)}
          onPress={() => router.navigate(`/post/${post.id}/interested`)}
        />
      </ListSection>
      <ButtonRow>
        <Button
          {...buttonProps}
          icon="edit"
          label={t('common.edit')}
          onPress={() => router.navigate(`/compose?postId=${post.id}`)}
        />
        <Button
          {...buttonProps}
          variant={state === 'expired' ? 'primary' : 'secondary'}
          icon="refresh"
          label={t('posts.renew.action')}
          isLoading={renewal.isPending}
          onPress={() => setIsDurationMenuVisible(true)}
        />
        {isSeeking && (
          <Button
            {...buttonProps}
            icon={isFilled ? 'undo' : 'check'}
            label={isFilled ? t('posts.fill.reopen') : t('posts.fill.action')}
            isLoading={filledChange.isPending}
            onPress={() => filledChange.mutate(!isFilled)}
          />
        )}
      </ButtonRow>
      <ActionMenuSheet
        title={t('posts.renew.title')}
        isVisible={isDurationMenuVisible}
        onClose={() => setIsDurationMenuVisible(false)}
        actions={POST_DURATIONS_DAYS.map((days) => ({
          label: t('posts.renew.days', { days }),
          icon: 'calendar',
          onPress: () => renewal.mutate(days),
        }))}
      />
    </>
  );
}
