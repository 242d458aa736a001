import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import { useEmptyAreaPrompt } from '@/hooks/map/useEmptyAreaPrompt';
import type { MapSearchState } from '@/hooks/map/useMapSearch';
import FloatingCard from './FloatingCard';

function CardTitle({ title }: { title: string }): ReactElement {
  useAnnouncement(title);
  return (
    <AppText role="heading" variant="headline" align="center">
      {title}
    </AppText>
  );
}

/** Says why the map has no results, and renders nothing while it has or awaits some. */
export default function SearchStatusCard({
  search,
}: {
  search: MapSearchState;
}): ReactElement | null {
  const { t } = useTranslation();
  const { title, action, clearFiltersAction } = useEmptyAreaPrompt(() =>
    router.navigate('/search?focus=cities'),
  );

  if (search.isError) {
    return (
      <FloatingCard>
        <CardTitle title={t('map.loadFailed')} />
        <Button isCompact icon="refresh" label={t('common.retry')} onPress={search.retry} />
      </FloatingCard>
    );
  }
  if (search.isLoading || search.result?.isTruncated || search.profiles.length > 0) return null;
  return (
    <FloatingCard>
      <CardTitle title={title} />
      <ButtonRow>
        {clearFiltersAction && <Button isCompact variant="secondary" {...clearFiltersAction} />}
        <Button isCompact {...action} />
      </ButtonRow>
    </FloatingCard>
  );
}
