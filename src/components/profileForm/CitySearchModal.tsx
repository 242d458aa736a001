import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import type { City } from '@domain/city';
import CitySearchResults from '@/components/location/CitySearchResults';
import EmptyView from '@/components/ui/EmptyView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import SearchField from '@/components/ui/SearchField';
import { useIsReduceMotionEnabled } from '@/components/ui/useIsReduceMotionEnabled';

type Props = { isVisible: boolean; onClose: () => void; onSelect: (city: City) => void };

/** A full-screen modal instead of a route, so that the city returns to the form by a callback. */
export default function CitySearchModal({ isVisible, onClose, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [query, setQuery] = useState('');
  return (
    <Modal
      visible={isVisible}
      animationType={isReduceMotionEnabled ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScrollScreen
        headerVariant="compact"
        hasBanners={false}
        navigationButton="close"
        onNavigationPress={onClose}
        headerContent={
          <SearchField
            label={t('profileForm.location.searchCity')}
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        }
      >
        {query.trim() === '' ? (
          <EmptyView
            icon="city"
            title={t('profileForm.location.searchTitle')}
            message={t('profileForm.location.searchMessage')}
          />
        ) : (
          <CitySearchResults query={query} onSelect={onSelect} />
        )}
      </ScrollScreen>
    </Modal>
  );
}
