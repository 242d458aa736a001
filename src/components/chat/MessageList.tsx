import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import { canLoadNextPage, type ListState } from '@/components/ui/listState';
import NextPageStatus from '@/components/ui/NextPageStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import MessageRow from './MessageRow';
import type { MessageRowData } from './messageRows';

type Props = {
  /** Oldest first. The next page holds older messages. */
  list: ListState<MessageRowData>;
  listRef: RefObject<LegendListRef | null>;
  onOpenMenu: (messageId: string) => void;
};

export default function MessageList({ list, listRef, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const gutter = useScreenGutter();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement: viewport } = nativeEvent;
    const distanceFromEnd = contentSize.height - viewport.height - contentOffset.y;
    setIsScrolled(contentOffset.y > 0);
    setIsFarFromEnd(distanceFromEnd > viewport.height / 2);
  }

  function handleStartReached(): void {
    if (canLoadNextPage(list)) list.onLoadNextPage?.();
  }

  // The spinner is there before loading starts, so the header's height does not change mid-scroll.
  const hasSpinner = list.hasNextPage && !list.isNextPageError;
  return (
    <>
      <View style={[styles.divider, isScrolled && styles.visibleDivider]} />
      <LegendList
        ref={listRef}
        testID="message-list"
        data={list.items}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <MessageRow row={item} onOpenMenu={onOpenMenu} />}
        recycleItems={false}
        estimatedItemSize={64}
        alignItemsAtEnd
        initialScrollAtEnd
        // Also follows layout changes, so the last message stays above the keyboard.
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={handleStartReached}
        onScroll={handleScroll}
        ListHeaderComponent={
          <View>
            <NextPageStatus list={{ ...list, isLoadingNextPage: hasSpinner }} />
          </View>
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingLeft: gutter, paddingRight: gutter }}
        style={styles.list}
      />
      {isFarFromEnd && (
        <IconButton
          icon="arrowDown"
          label={t('chat.scrollToLatest')}
          onPress={() => void listRef.current?.scrollToEnd({ animated: false })}
          style={[styles.scrollButton, { right: gutter }]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1 },
  divider: { height: 1 },
  visibleDivider: { backgroundColor: colors.outlineVariant },
  scrollButton: { position: 'absolute', bottom: spacing.md },
}));
