import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Cluster } from '@domain/geo/clusters';
import { getRegionAtZoom } from '@domain/geo/mapRegion';
import type { Profile } from '@domain/profile';
import ClusterSheet from '@/components/map/ClusterSheet';
import MapBottomControls from '@/components/map/MapBottomControls';
import MapTopControls, { TOP_CONTROLS_HEIGHT } from '@/components/map/MapTopControls';
import MarkerCard from '@/components/map/MarkerCard';
import SearchStatusCard from '@/components/map/SearchStatusCard';
import { useTabBarInset } from '@/components/ui/tabBarLayout';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useServices } from '@/contexts/ServicesContext';
import { useMapMarkers } from '@/hooks/map/useMapMarkers';
import { useMapViewport } from '@/hooks/map/useMapViewport';
import type { MapViewHandle } from '@/services/mapView';
import { playSelectionHaptic } from '@/utils/haptics';

export default function ProfileMapScreen(): ReactElement {
  const { MapView } = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const { width } = useWindowDimensions();
  const insets = { top: useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT, bottom: useTabBarInset() };
  const { center, radiusKm, locateDevice } = useSearchArea();
  const { defaultRegion, zoom, search, hasOmittedMatches, setVisibleRegion } = useMapViewport();
  const { markers, unclusteredProfiles, clusters } = useMapMarkers(search.profiles, zoom);

  const [selectedMarkerId, setSelectedMarkerId] = useState<string>();
  const selectedProfile = unclusteredProfiles.find(({ id }) => id === selectedMarkerId);
  const [listedProfiles, setListedProfiles] = useState<Profile[]>([]);
  const [isClusterSheetVisible, setIsClusterSheetVisible] = useState(false);

  function openCluster({ point, members, expansionZoom }: Cluster<Profile>): void {
    if (expansionZoom === null) {
      setListedProfiles(members);
      setIsClusterSheetVisible(true);
      return;
    }
    mapRef.current?.showRegion(getRegionAtZoom(point, expansionZoom, width));
  }

  function handleMarkerPress(markerId: string): void {
    playSelectionHaptic();
    const cluster = clusters.find(({ id }) => id === markerId);
    setSelectedMarkerId(cluster ? undefined : markerId);
    if (cluster) openCluster(cluster);
  }

  function handleLocate(): void {
    // The search centre may stay the same, and then `region` alone would not undo a pan.
    mapRef.current?.showRegion(defaultRegion);
    locateDevice();
  }

  return (
    <View style={styles.fill}>
      <MapView
        ref={mapRef}
        region={defaultRegion}
        markers={markers}
        selectedMarkerId={selectedMarkerId}
        radiusCircle={{ center, radiusKm }}
        insets={insets}
        onRegionChange={setVisibleRegion}
        onMarkerPress={handleMarkerPress}
        onBackgroundPress={() => setSelectedMarkerId(undefined)}
        style={styles.fill}
      />
      <MapTopControls search={search} hasAreaBanner={!selectedProfile} />
      <MapBottomControls hasZoomHint={hasOmittedMatches} onLocate={handleLocate}>
        {selectedProfile ? (
          <MarkerCard profile={selectedProfile} />
        ) : (
          <SearchStatusCard search={search} />
        )}
      </MapBottomControls>
      <ClusterSheet
        isVisible={isClusterSheetVisible}
        profiles={listedProfiles}
        onClose={() => setIsClusterSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
