import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  getCircleAroundRegion,
  getRegionAroundCircle,
  getRegionZoom,
  type MapRegion,
} from '@domain/geo/mapRegion';
import { getResultArea, intersectsCircle, isCompleteWithin } from '@domain/geo/mapSearch';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMapSearch, type MapSearchState } from './useMapSearch';

/** A pan changes the computed zoom by a rounding error, which must not rebuild the clusters. */
const ZOOM_STEP = 0.25;

type MapViewport = {
  /** The region that the camera returns to. */
  defaultRegion: MapRegion;
  /** The camera's zoom, rounded to ZOOM_STEP. */
  zoom: number;
  search: MapSearchState;
  /** The visible region can hold matches that have no marker. */
  hasOmittedMatches: boolean;
  setVisibleRegion: (region: MapRegion) => void;
};

/** Ties the search to the camera: once the area's result is truncated, the search follows it. */
export function useMapViewport(): MapViewport {
  const { width } = useWindowDimensions();
  const area = useSearchArea();
  const areaResult = useMapSearch().result;
  const defaultRegion = getRegionAroundCircle(areaResult ? getResultArea(areaResult) : area);

  const [visibleRegion, setVisibleRegion] = useState(defaultRegion);
  const visibleArea = getCircleAroundRegion(useDebouncedValue(visibleRegion));
  const isFollowingCamera = areaResult?.isTruncated && intersectsCircle(area, visibleArea);
  const search = useMapSearch(isFollowingCamera ? visibleArea : undefined);

  return {
    defaultRegion,
    zoom: Math.round(getRegionZoom(visibleRegion, width) / ZOOM_STEP) * ZOOM_STEP,
    search,
    hasOmittedMatches: !!search.result && !isCompleteWithin(search.result, visibleArea),
    setVisibleRegion,
  };
}
