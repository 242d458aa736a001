import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import ListScreen from '@/components/ui/ListScreen';
import type { ListState } from '@/components/ui/listState';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import type { ScreenFrameOptions } from '@/components/ui/ScreenFrame';
import '@/i18n';

function renderList(list: ListState<string>, options: ScreenFrameOptions = {}) {
  render(
    <ScreenBannerContext value={<Text>Offline</Text>}>
      <ListScreen
        title="Chats"
        list={list}
        getItemKey={(item) => item}
        renderItem={(item) => <Text>{item}</Text>}
        skeleton={<ProfileRowsSkeleton />}
        emptyView={<Text>No chats yet</Text>}
        {...options}
      />
    </ScreenBannerContext>,
  );
}

it('shows the skeleton while the first page loads', () => {
  renderList({ items: [], isLoading: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty view for a loaded list without items', () => {
  renderList({ items: [] });

  expect(screen.getByText('No chats yet')).toBeOnTheScreen();
});

it('retries a failed first page', () => {
  const onRetry = jest.fn();
  renderList({ items: [], isError: true, onRetry });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

it('shows no error view over cached items', () => {
  renderList({ items: ['Nina'], isError: true });

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('retries a failed next page', () => {
  const onLoadNextPage = jest.fn();
  renderList({ items: ['Nina'], hasNextPage: true, isNextPageError: true, onLoadNextPage });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onLoadNextPage).toHaveBeenCalledTimes(1);
});

it.each(['large', 'compact', 'floating'] as const)(
  'shows the app-wide banner once under a %s header',
  (headerVariant) => {
    renderList({ items: [] }, { headerVariant });

    expect(screen.getAllByText('Offline')).toHaveLength(1);
  },
);

it('omits the app-wide banner when hasBanners is false', () => {
  renderList({ items: [] }, { hasBanners: false });

  expect(screen.queryByText('Offline')).toBeNull();
});
