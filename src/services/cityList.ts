import { Asset } from 'expo-asset';
import type { CityIndex } from '@domain/cityIndex';
import type { DeviceServices } from './services';

/** The list is an asset, because as a JSON module it would add 2 MB to the Hermes bundle. */
export async function loadCityIndex(
  readTextFile: DeviceServices['readTextFile'],
): Promise<CityIndex> {
  const asset = Asset.fromModule(require('../../assets/data/cities.json.txt'));
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error('The city list asset has no localUri');
  return JSON.parse(await readTextFile(localUri));
}
