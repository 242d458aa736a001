import { readFileSync } from 'node:fs';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { CITY_LIST_PATH } from '@dev/readCityIndex';

const MODULE_ID = -1;
const { fromModule } = Asset;

/** Copies the list into the mocked file system, as expo-asset does on Android. */
async function downloadCityList() {
  const file = new File(Paths.cache, 'cities.txt');
  file.write(readFileSync(CITY_LIST_PATH, 'utf8'));
  return { localUri: file.uri };
}

Asset.fromModule = (id) =>
  id === MODULE_ID ? { downloadAsync: downloadCityList } : fromModule(id);

module.exports = MODULE_ID;
