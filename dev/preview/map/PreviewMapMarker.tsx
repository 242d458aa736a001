import { useState, type ReactElement } from 'react';
import MarkerGraphic from '@/components/map/MarkerGraphic';
import { getMarkerLayout } from '@/components/map/markerLayout';
import type { MapMarker, MapViewProps } from '@/services/mapView';
import { getPixelOffset, getPointAtOffset, type Camera, type Pixel } from './projection';
import { usePointerDrag } from './usePointerDrag';

type Props = Pick<MapViewProps, 'onMarkerDragEnd'> & {
  marker: MapMarker;
  camera: Camera;
  isSelected: boolean;
  onPress: () => void;
};

export default function PreviewMapMarker({
  marker,
  camera,
  isSelected,
  onPress,
  onMarkerDragEnd,
}: Props): ReactElement {
  const [draggedOffset, setDraggedOffset] = useState<Pixel | null>(null);
  const { x, y } = draggedOffset ?? getPixelOffset(camera, marker.point);
  const { width, height, zIndex } = getMarkerLayout(marker.appearance, isSelected);
  const pointerHandlers = usePointerDrag({
    onPress,
    onDrag: onMarkerDragEnd && ((delta) => setDraggedOffset({ x: x + delta.x, y: y + delta.y })),
    onDragEnd() {
      if (draggedOffset) onMarkerDragEnd?.(getPointAtOffset(camera, draggedOffset));
      setDraggedOffset(null);
    },
  });
  const position = { left: x - width / 2, top: y - height / 2, zIndex };
  return (
    <div
      role="button"
      aria-label={marker.accessibilityLabel}
      style={{ position: 'absolute', cursor: 'pointer', ...position }}
      {...pointerHandlers}
    >
      <MarkerGraphic appearance={marker.appearance} isSelected={isSelected} />
    </div>
  );
}
