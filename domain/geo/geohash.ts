import type { Coordinates } from './coordinates';
import type { Bounds } from './distance';

/** Characters in a stored geohash. A cell is about 1.2 km by 0.6 km at the equator. */
export const GEOHASH_PRECISION = 6;

const BASE32_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;

export const GEOHASH_BIT_LENGTH = GEOHASH_PRECISION * BITS_PER_CHARACTER;

/** The area whose geohashes start with `bits`, a string of '0' and '1' of any length. */
export type GeohashCell = Bounds & { bits: string };

export const ROOT_CELL: GeohashCell = { bits: '', south: -90, north: 90, west: -180, east: 180 };

/** The lower and the upper half of `cell`. Bits alternate between longitude and latitude. */
export function splitCell(cell: GeohashCell): [GeohashCell, GeohashCell] {
  const lower = { ...cell, bits: `${cell.bits}0` };
  const upper = { ...cell, bits: `${cell.bits}1` };
  if (cell.bits.length % 2 === 0) {
    lower.east = upper.west = (cell.west + cell.east) / 2;
  } else {
    lower.north = upper.south = (cell.south + cell.north) / 2;
  }
  return [lower, upper];
}

/** A point on a border belongs to the cell north or east of it. */
export function findContainingCell(point: Coordinates, bitLength: number): GeohashCell {
  let cell = ROOT_CELL;
  while (cell.bits.length < bitLength) {
    const [lower, upper] = splitCell(cell);
    cell = point.lat >= upper.south && point.lng >= upper.west ? upper : lower;
  }
  return cell;
}

/** Encodes `bits` in geohash base 32. An incomplete last character is padded with zeros. */
export function encodeBase32(bits: string): string {
  let text = '';
  for (let offset = 0; offset < bits.length; offset += BITS_PER_CHARACTER) {
    const group = bits.slice(offset, offset + BITS_PER_CHARACTER).padEnd(BITS_PER_CHARACTER, '0');
    text += BASE32_ALPHABET.charAt(parseInt(group, 2));
  }
  return text;
}

export function encodeGeohash(point: Coordinates, precision: number): string {
  return encodeBase32(findContainingCell(point, precision * BITS_PER_CHARACTER).bits);
}

/** The geohashes for which `start <= geohash < end`. */
export type GeohashRange = { start: string; end: string };

export function getGeohashRange({ bits }: GeohashCell): GeohashRange {
  const lastGeohash = encodeBase32(bits.padEnd(GEOHASH_BIT_LENGTH, '1'));
  // '~' sorts after every base 32 character.
  return { start: encodeBase32(bits), end: `${lastGeohash}~` };
}
