import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { getProfileGroup, type ProfileGroup } from '@domain/catalog';
import { clusterItems, type Cluster } from '@domain/geo/clusters';
import { matchesProfileFilters } from '@domain/geo/profileFilters';
import type { Profile } from '@domain/profile';
import { removeCoveredMarkers, separateClusters } from '@/components/map/markerOverlap';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { MapMarker } from '@/services/mapView';
import { useProfileFilters } from './useProfileFilters';

const GROUP_ORDER: ProfileGroup[] = ['musician', 'band', 'business'];

type MapMarkers = {
  markers: MapMarker[];
  /** The profiles that have a marker of their own, whose id is the profile's. */
  unclusteredProfiles: Profile[];
  clusters: Cluster<Profile>[];
};

function buildProfileMarker({ id, lat, lng, name, type }: Profile, t: TFunction): MapMarker {
  return {
    id,
    point: { lat, lng },
    accessibilityLabel: joinAccessibilityLabel(name, t(`catalog.profileType.${type}`)),
    appearance: { kind: 'profile', type },
  };
}

function buildOwnMarker({ id, lat, lng, name, type }: Profile, t: TFunction): MapMarker {
  return {
    id,
    point: { lat, lng },
    accessibilityLabel: joinAccessibilityLabel(t('map.you'), name),
    appearance: { kind: 'own', type, caption: t('map.you') },
  };
}

function buildClusterMarker({ id, point, members }: Cluster<Profile>, t: TFunction): MapMarker {
  const groupCounts = GROUP_ORDER.map((group) => ({
    group,
    count: members.filter(({ type }) => getProfileGroup(type) === group).length,
  }));
  return {
    id,
    point,
    accessibilityLabel: t('map.cluster.label', { total: members.length }),
    appearance: { kind: 'cluster', groupCounts: groupCounts.filter(({ count }) => count > 0) },
  };
}

/** Own markers come from the session, so they are right while search results are still cached. */
export function useMapMarkers(profiles: Profile[], zoom: number): MapMarkers {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [filters] = useProfileFilters();
  const activeProfile = useActiveProfile();
  const inactiveProfiles = useAccountData().profiles.filter(({ id }) => id !== activeProfile.id);
  const ownProfiles = [activeProfile, ...inactiveProfiles].filter(
    (profile) =>
      profile.isMapVisible && !profile.hidden && matchesProfileFilters(profile, filters, now),
  );
  const { clusters, singleItems } = clusterItems(profiles, zoom);
  const ownMarkers = ownProfiles.map((profile) => buildOwnMarker(profile, t));
  const profileMarkers = [
    ...removeCoveredMarkers(ownMarkers, zoom),
    ...singleItems.map((profile) => buildProfileMarker(profile, t)),
  ];
  // separateClusters shifts later clusters away from earlier ones, so the largest comes first.
  const clusterMarkers = [...clusters]
    .sort((first, second) => second.members.length - first.members.length)
    .map((cluster) => buildClusterMarker(cluster, t));
  const markers = separateClusters(profileMarkers, clusterMarkers, zoom);
  return {
    markers: markers.sort((first, second) => (first.id < second.id ? -1 : 1)),
    unclusteredProfiles: [...ownProfiles, ...singleItems],
    clusters,
  };
}
