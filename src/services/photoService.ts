import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerOptions } from 'expo-image-picker';
import { AppError } from '@domain/errors';
import { IMAGE_VARIANTS, MAX_PHOTO_BYTES } from '@domain/limits';

type ImageVariant = keyof typeof IMAGE_VARIANTS;

/** Every URI that it returns is a temporary file. Copy one that must last into the FileStore. */
export interface PhotoService {
  /** The photos that the user chose in the system's picker, in order. Empty after Cancel. */
  pickPhotos(): Promise<string[]>;
  /** One photo, which the user crops to a square. Null after Cancel. */
  pickSquarePhoto(): Promise<string | null>;
  /**
   * Encodes a new JPEG from the pixels, which drops the GPS tags, and returns its URI. Never
   * upscales. Rejects with PHOTO_NOT_JPEG for an undecodable `uri`, or with PHOTO_TOO_LARGE.
   */
  compressPhoto(uri: string, variant: ImageVariant): Promise<string>;
  removeTemporaryFile(uri: string): void;
}

export interface TemporaryFiles {
  getByteCount(uri: string): Promise<number>;
  remove(uri: string): void;
}

async function pickImages(options: ImagePickerOptions): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], ...options });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Measures the decoded image, because the picker can report a width of 0. */
async function renderImage(uri: string, maxSizePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxSizePx) return original;
    original.release();
    // Passing one dimension keeps the aspect ratio.
    context.resize(width >= height ? { width: maxSizePx } : { height: maxSizePx });
    return await context.renderAsync();
  } catch {
    throw new AppError('PHOTO_NOT_JPEG', 'The image at uri could not be decoded');
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    context.release();
  }
}

export function createPhotoService(temporaryFiles: TemporaryFiles): PhotoService {
  return {
    // No selectionLimit: Android drops the photos beyond it silently, so the caller could not say so.
    pickPhotos: () => pickImages({ allowsMultipleSelection: true, orderedSelection: true }),
    async pickSquarePhoto() {
      const [uri = null] = await pickImages({ allowsEditing: true, aspect: [1, 1] });
      return uri;
    },
    async compressPhoto(sourceUri, variant) {
      const { maxSizePx, jpegQuality } = IMAGE_VARIANTS[variant];
      const image = await renderImage(sourceUri, maxSizePx);
      const { uri } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })
        .finally(() => image.release());

      const byteCount = await temporaryFiles.getByteCount(uri);
      if (byteCount <= MAX_PHOTO_BYTES) return uri;
      temporaryFiles.remove(uri);
      throw new AppError('PHOTO_TOO_LARGE', `${byteCount} bytes exceed ${MAX_PHOTO_BYTES}`);
    },
    removeTemporaryFile: (uri) => temporaryFiles.remove(uri),
  };
}
