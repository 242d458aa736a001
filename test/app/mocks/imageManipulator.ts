import { readTestImage, writeTestImage } from '../testImages';

export const SaveFormat = { JPEG: 'jpeg' };

function renderImage(uri, size) {
  const { name, width, height, byteCount, isCorrupt } = readTestImage(uri);
  if (isCorrupt) throw new Error(`Could not decode ${uri}`);
  const dimensions = {
    width: size.width ?? Math.round((width * (size.height ?? height)) / height),
    height: size.height ?? Math.round((height * (size.width ?? width)) / width),
  };
  return {
    ...dimensions,
    saveAsync: async ({ compress }) => ({
      uri: writeTestImage({ name, byteCount, ...dimensions, jpegQuality: compress }),
    }),
    release() {},
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    const size = {};
    return {
      resize: (newSize) => Object.assign(size, newSize),
      renderAsync: async () => renderImage(uri, size),
      release() {},
    };
  },
};
