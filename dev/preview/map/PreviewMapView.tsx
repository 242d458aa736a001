import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { calculateDestination, type Circle } from '@domain/geo/distance';
import type { MapMarker, MapViewProps } from '@/services/mapView';
import { MAP_COLORS } from '@/theme/mapColors';
import { useThemeName } from '@/theme/useThemeColors';
import PreviewBasemap from './PreviewBasemap';
import PreviewMapMarker from './PreviewMapMarker';
import {
  fitCamera,
  getPixelOffset,
  getPointAtOffset,
  getVisibleRegion,
  zoomCamera,
  type Camera,
  type Pixel,
  type Size,
} from './projection';
import { usePointerDrag } from './usePointerDrag';

const CAMERA_IDLE_MS = 100;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  userSelect: 'none',
  touchAction: 'none',
};

function buildCirclePoints(camera: Camera, { center, radiusKm }: Circle): string {
  return Array.from({ length: 360 }, (_, bearingDegrees) => {
    const { x, y } = getPixelOffset(camera, calculateDestination(center, radiusKm, bearingDegrees));
    return `${x},${y}`;
  }).join(' ');
}

function MapCanvas({
  ref,
  size,
  region,
  markers,
  selectedMarkerId,
  radiusCircle,
  insets = { top: 0, bottom: 0 },
  isCameraFixed,
  onRegionChange,
  onMarkerPress,
  onBackgroundPress,
  onMarkerDragEnd,
}: MapViewProps & { size: Size }): ReactElement {
  const colors = MAP_COLORS[useThemeName()];
  const viewport = { ...size, height: Math.max(1, size.height - insets.top - insets.bottom) };
  const origin = { x: viewport.width / 2, y: insets.top + viewport.height / 2 };

  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const regionKey = JSON.stringify(region);
  const [fittedRegionKey, setFittedRegionKey] = useState(regionKey);
  if (regionKey !== fittedRegionKey) {
    setFittedRegionKey(regionKey);
    setMovedCamera(null);
  }
  const camera = movedCamera ?? fitCamera(region, viewport);
  useImperativeHandle(ref, () => ({
    showRegion: (targetRegion) => setMovedCamera(fitCamera(targetRegion, viewport)),
  }));

  const visibleRegion = getVisibleRegion(camera, viewport);
  const visibleRegionKey = JSON.stringify(visibleRegion);
  const reportRegion = useEffectEvent(() => onRegionChange?.(visibleRegion));
  useEffect(() => {
    const timeoutId = setTimeout(() => reportRegion(), CAMERA_IDLE_MS);
    return () => clearTimeout(timeoutId);
  }, [visibleRegionKey]);

  function panCamera({ x, y }: Pixel): void {
    setMovedCamera((latestCamera) => ({
      zoom: camera.zoom,
      center: getPointAtOffset(latestCamera ?? camera, { x: -x, y: -y }),
    }));
  }

  function zoomAtPointer(event: MouseEvent, zoomDelta: number): void {
    if (isCameraFixed) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const offset = { x: event.clientX - left - origin.x, y: event.clientY - top - origin.y };
    setMovedCamera(zoomCamera(camera, zoomDelta, offset));
  }

  /** Google Maps centres a pressed marker. */
  function handleMarkerPress({ id, point }: MapMarker): void {
    setMovedCamera({ ...camera, center: point });
    onMarkerPress?.(id);
  }

  const pointerHandlers = usePointerDrag({
    onDrag: isCameraFixed ? undefined : panCamera,
    onPress: onBackgroundPress,
  });

  return (
    <div
      style={{ ...FRAME_STYLE, background: colors.land }}
      onWheel={(event) => zoomAtPointer(event, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)}
      onDoubleClick={(event) => zoomAtPointer(event, 1)}
      {...pointerHandlers}
    >
      <svg aria-hidden width={size.width} height={size.height}>
        <g transform={`translate(${origin.x} ${origin.y})`}>
          <PreviewBasemap
            camera={camera}
            extent={Math.max(size.width, size.height)}
            colors={colors}
          />
          {radiusCircle && (
            <polygon
              points={buildCirclePoints(camera, radiusCircle)}
              fill={colors.circleFill}
              stroke={colors.circleStroke}
              strokeWidth={1.5}
            />
          )}
        </g>
      </svg>
      <div style={{ position: 'absolute', left: origin.x, top: origin.y }}>
        {markers.map((marker) => (
          <PreviewMapMarker
            key={marker.id}
            marker={marker}
            camera={camera}
            isSelected={marker.id === selectedMarkerId}
            onPress={() => handleMarkerPress(marker)}
            onMarkerDragEnd={onMarkerDragEnd}
          />
        ))}
      </div>
    </div>
  );
}

/** Drag to pan. Scroll or double-click to zoom. */
export default function PreviewMapView({ style, ...mapProps }: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={style}
      // A screen under another one has no size in the browser, and must keep its camera.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <MapCanvas size={size} {...mapProps} />}
    </View>
  );
}
