import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NotificationBell from '@/components/notifications/NotificationBell';
import { joinAccessibilityLabel, useAnnouncement } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import RadiusSlider from '@/components/ui/RadiusSlider';
import ScreenBanners from '@/components/ui/ScreenBanners';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import type { MapSearchState } from '@/hooks/map/useMapSearch';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getFloatingStyle } from '@/theme/elevation';
import { MIN_TOUCH_SIZE, useScreenGutter } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { BAR_TEXT_PROPS } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';
import ProfileFiltersButton from './ProfileFiltersButton';
import SearchAreaBanner from './SearchAreaBanner';

/** The two rows below the safe area, without banners. */
export const TOP_CONTROLS_HEIGHT = 2 * (spacing.sm + MIN_TOUCH_SIZE);

function SearchButton({ search }: { search: MapSearchState }): ReactElement {
  const { result, profiles, isLoading } = search;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const areaName = useSearchArea().cityName ?? t('map.yourArea');
  const total = `${profiles.length}${result?.isTruncated ? '+' : ''}`;
  const status = isLoading ? t('map.searching') : result && t('map.nearbyCount', { total });
  useAnnouncement(useIsFocused() ? status : undefined);

  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(t('common.search'), areaName, status)}
      onPress={() => router.navigate('/search?focus=profiles')}
      style={[styles.capsule, styles.searchButton]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <AppIcon name="search" />
      )}
      <View style={styles.searchText}>
        <AppText variant="headline" {...BAR_TEXT_PROPS}>
          {areaName}
        </AppText>
        <AppText variant="subhead" color="onSurfaceVariant" {...BAR_TEXT_PROPS}>
          {status}
        </AppText>
      </View>
    </AppPressable>
  );
}

type Props = {
  search: MapSearchState;
  /** A small screen has no space for both the banner and a marker card. */
  hasAreaBanner: boolean;
};

export default function MapTopControls({ search, hasAreaBanner }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const gutter = useScreenGutter();
  const { radiusKm, setRadiusKm } = useSearchArea();
  return (
    <View style={[styles.controls, { top, left: gutter, right: gutter }]}>
      {/* The map has no visible title, so this heading is for screen readers only. */}
      <View
        accessible
        role="heading"
        accessibilityLabel={t('shell.tabs.map')}
        style={styles.heading}
      />
      <View style={styles.row}>
        <SearchButton search={search} />
        <ProfileFiltersButton />
        <NotificationBell />
      </View>
      <RadiusSlider
        radiusKm={radiusKm}
        onChange={setRadiusKm}
        style={[styles.capsule, styles.slider]}
      />
      <ScreenBanners />
      {hasAreaBanner && <SearchAreaBanner style={styles.banner} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  heading: { position: 'absolute', top: -spacing.sm, left: 0, right: 0, height: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  capsule: { ...getFloatingStyle(colors), borderRadius: radii.capsule },
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  spinner: { width: 22 },
  searchText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  slider: { marginVertical: spacing.sm, paddingHorizontal: spacing.lg },
  banner: getFloatingStyle(colors),
}));
