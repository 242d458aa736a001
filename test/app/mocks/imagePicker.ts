import { device } from '../device';
import { writeTestImage } from '../testImages';

/** Like Android's picker, it drops the photos beyond `selectionLimit` without a message. */
export async function launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit }) {
  const maxCount = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  const assets = device.selectedPhotos
    .slice(0, maxCount)
    .map((photo) => ({ uri: writeTestImage(photo), width: 0, height: 0 }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}
