import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Profile } from '@domain/profile';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import ErrorView from '@/components/ui/ErrorView';
import { useResultScrollProps } from '@/hooks/map/useResultScrollProps';
import { useOpenProfile } from '@/hooks/profiles/useOpenProfile';
import ProfileResultRow from './ProfileResultRow';

type Props = {
  profiles: Profile[];
  isLoading: boolean;
  isError: boolean;
  onRetry: () => void;
  isNameSearch?: boolean;
  header?: ReactElement;
  /** Follows the last row. */
  footer?: ReactNode;
  emptyView: ReactNode;
};

export default function ProfileResultList({
  profiles,
  isLoading,
  isError,
  onRetry,
  isNameSearch,
  header,
  footer,
  emptyView,
}: Props): ReactElement {
  const openProfile = useOpenProfile();
  const scrollProps = useResultScrollProps();

  function renderFooter(): ReactNode {
    if (profiles.length > 0) return footer;
    if (isLoading) return <ProfileRowsSkeleton />;
    return isError ? <ErrorView onRetry={onRetry} /> : emptyView;
  }

  return (
    <LegendList
      data={profiles}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ProfileResultRow profile={item} isNameSearch={isNameSearch} onPress={openProfile} />
      )}
      recycleItems={false}
      estimatedItemSize={64}
      ListHeaderComponent={header}
      ListFooterComponent={<>{renderFooter()}</>}
      {...scrollProps}
    />
  );
}
