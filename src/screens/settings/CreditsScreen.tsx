import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppIcon from '@/components/ui/AppIcon';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useOpenLink } from '@/hooks/useOpenLink';

const CREDITS = [
  { name: 'GeoNames', role: 'cities', url: 'https://www.geonames.org' },
  { name: 'Google Maps', role: 'map', url: 'https://www.google.com/help/legalnotices_maps/' },
  { name: 'Space Grotesk', role: 'font', url: 'https://github.com/floriankarsten/space-grotesk' },
  { name: 'Material Design Icons', role: 'icons', url: 'https://pictogrammers.com/library/mdi/' },
] as const;

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ScrollScreen
      title={t('settings.credits.title')}
      subtitle={t('settings.credits.version', { version: Constants.expoConfig?.version })}
      hasBanners={false}
    >
      <ListSection>
        {CREDITS.map(({ name, role, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={t(`settings.credits.${role}`)}
            trailing={<AppIcon name="externalLink" size={20} color="outline" />}
            onPress={() => openLink(url)}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}
