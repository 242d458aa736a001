// A test image is the JPEG signature followed by a JSON description, padded to `byteCount`.
import { File, Paths } from 'expo-file-system';
import { createTestId } from '@test/support/builders';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Writes the image to the cache directory and returns its URI. */
export function writeTestImage({ width = 4000, height = 3000, byteCount = 200, ...fields } = {}) {
  const json = JSON.stringify({ width, height, byteCount, ...fields });
  const content = Buffer.from(json.padEnd(byteCount - JPEG_SIGNATURE.length));
  const file = new File(Paths.cache, `${createTestId()}.jpg`);
  file.create();
  file.write(new Uint8Array(Buffer.concat([JPEG_SIGNATURE, content])));
  return file.uri;
}

export function readTestImage(uri) {
  const bytes = Buffer.from(new File(uri).bytesSync());
  return JSON.parse(bytes.subarray(JPEG_SIGNATURE.length).toString());
}
