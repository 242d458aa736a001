import type { ReactElement } from 'react';
import type { MapColors } from '@/theme/mapColors';
import { getWorldSize, projectToWorld, type Camera } from './projection';

const GRID_ANGLE_DEGREES = -17;
const MIN_BLOCK_SIZE = 30;
const BLOCKS_PER_AVENUE = 4;
const BLOCKS_PER_PARK = 2;
const PARK_PROBABILITY = 0.07;

// Fractions of the world's width, so that a river keeps its location at every zoom.
const RIVER = { spacing: 1 / 420, width: 1 / 15000, amplitude: 1 / 14000, wavelength: 1 / 1100 };
const RIVER_SAMPLE_SPACING = 8;

/** `extent` is the distance to draw in each direction from the camera's centre. */
type Props = { camera: Camera; extent: number; colors: MapColors };

/** The indexes of the multiples of `step` that cover `center` ± `extent`. */
function listGridIndexes(center: number, extent: number, step: number): number[] {
  const firstIndex = Math.floor((center - extent) / step);
  const length = Math.ceil((2 * extent) / step) + 2;
  return Array.from({ length }, (_, index) => firstIndex + index);
}

function isPark(column: number, row: number): boolean {
  const hash = Math.abs(Math.sin(column * 127.1 + row * 311.7) * 43758.5) % 1;
  return hash < PARK_PROBABILITY;
}

function StreetGrid({ camera, extent, colors }: Props): ReactElement {
  const blockSize = MIN_BLOCK_SIZE * 2 ** (camera.zoom % 1);
  const parkSize = blockSize * BLOCKS_PER_PARK;
  const { x, y } = projectToWorld(camera.center, camera.zoom);
  const angle = (GRID_ANGLE_DEGREES * Math.PI) / 180;
  const gridX = x * Math.cos(angle) + y * Math.sin(angle);
  const gridY = y * Math.cos(angle) - x * Math.sin(angle);

  function buildStreetPath(step: number): string {
    const columns = listGridIndexes(gridX, extent, step);
    const rows = listGridIndexes(gridY, extent, step);
    return [
      ...columns.map((column) => `M${column * step - gridX} ${-extent}V${extent}`),
      ...rows.map((row) => `M${-extent} ${row * step - gridY}H${extent}`),
    ].join('');
  }

  const parkOutline = `h${parkSize}v${parkSize}h${-parkSize}z`;
  const parkPaths = listGridIndexes(gridX, extent, parkSize).flatMap((column) =>
    listGridIndexes(gridY, extent, parkSize)
      .filter((row) => isPark(column, row))
      .map((row) => `M${column * parkSize - gridX} ${row * parkSize - gridY}${parkOutline}`),
  );

  return (
    <g transform={`rotate(${GRID_ANGLE_DEGREES})`} stroke={colors.road} strokeWidth={1.5}>
      <path d={buildStreetPath(blockSize)} />
      <path d={parkPaths.join('')} fill={colors.park} />
      <path d={buildStreetPath(blockSize * BLOCKS_PER_AVENUE)} strokeWidth={5} />
    </g>
  );
}

function Rivers({ camera, extent, colors }: Props): ReactElement {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectToWorld(camera.center, camera.zoom);

  function buildRiverPath(riverIndex: number): string {
    const points = listGridIndexes(center.x, extent, RIVER_SAMPLE_SPACING).map((sampleIndex) => {
      const x = sampleIndex * RIVER_SAMPLE_SPACING;
      const phase = (2 * Math.PI * x) / (RIVER.wavelength * worldSize) + riverIndex;
      const displacement = RIVER.amplitude * (Math.sin(phase) + 2.5 * Math.sin(phase / 3.3));
      const y = (riverIndex * RIVER.spacing + displacement) * worldSize;
      return `${x - center.x} ${y - center.y}`;
    });
    return `M${points.join('L')}`;
  }

  const riverIndexes = listGridIndexes(center.y, extent, RIVER.spacing * worldSize);
  return (
    <path
      d={riverIndexes.map(buildRiverPath).join('')}
      fill="none"
      stroke={colors.water}
      strokeWidth={Math.min(MIN_BLOCK_SIZE, RIVER.width * worldSize)}
      strokeLinejoin="round"
    />
  );
}

/** Invented streets, parks and rivers, since the preview loads no map tiles. */
export default function PreviewBasemap(props: Props): ReactElement {
  return (
    <>
      <StreetGrid {...props} />
      <Rivers {...props} />
    </>
  );
}
