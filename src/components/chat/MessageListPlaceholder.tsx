import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import MessagesSkeleton from '@/components/skeletons/MessagesSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ErrorView from '@/components/ui/ErrorView';
import type { ListState } from '@/components/ui/listState';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';

/** A conversation with no message to show. It scrolls, since the keyboard leaves it little room. */
export default function MessageListPlaceholder({
  list,
}: {
  list: ListState<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const paddingHorizontal = useScreenGutter();

  function renderState(): ReactElement {
    if (list.isLoading) return <MessagesSkeleton />;
    if (list.isError)
      return <ErrorView message={list.errorMessage} onRetry={() => list.onRetry?.()} />;
    return (
      <EmptyView
        icon="chat"
        title={t('chat.firstMessageTitle')}
        message={t('chat.firstMessageHint')}
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    >
      {renderState()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.lg },
});
