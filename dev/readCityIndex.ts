import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CityIndex } from '@domain/cityIndex';

export const CITY_LIST_PATH = path.join(__dirname, '../assets/data/cities.json.txt');

/** The app's city list, for code that runs on Node. */
export function readCityIndex(): CityIndex {
  return JSON.parse(readFileSync(CITY_LIST_PATH, 'utf8'));
}
