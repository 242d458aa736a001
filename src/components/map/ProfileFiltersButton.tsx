import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countActiveFilters, EMPTY_PROFILE_FILTERS } from '@domain/geo/profileFilters';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import IconButton from '@/components/ui/IconButton';
import Sheet from '@/components/ui/Sheet';
import { useProfileFilters } from '@/hooks/map/useProfileFilters';
import ProfileFilterFields from './ProfileFilterFields';

/** The button and its sheet. The sheet edits a draft, so that only Apply starts a search. */
export default function ProfileFiltersButton(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useProfileFilters();
  const [draftFilters, setDraftFilters] = useState(filters);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    setDraftFilters(filters);
    setIsSheetVisible(true);
  }

  function applyFilters(): void {
    setFilters(draftFilters);
    setIsSheetVisible(false);
  }

  function resetFilters(): void {
    setDraftFilters(EMPTY_PROFILE_FILTERS);
    setFilters(EMPTY_PROFILE_FILTERS);
  }

  return (
    <>
      <IconButton
        icon="filter"
        label={t('map.filters.title')}
        badgeCount={countActiveFilters(filters)}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('map.filters.title')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t('common.reset')} onPress={resetFilters} />
            <Button label={t('common.apply')} onPress={applyFilters} />
          </ButtonRow>
        }
      >
        <ProfileFilterFields filters={draftFilters} onChange={setDraftFilters} />
      </Sheet>
    </>
  );
}
