import { readFile, writeCacheFile } from './fake-file-system';

// Models the geometry of expo-image-manipulator's native code. No pixels are processed.

export const SaveFormat = { JPEG: 'jpeg' };

/**
 * Creates an image file as the picker would. `width` and `height` are those of the stored pixels,
 * before `exifRotation`. A JPEG of it has `bytesPerPixel` multiplied by its quality.
 */
export function createImageFile({
  width = 4000,
  height = 3000,
  exifRotation = 0,
  format = 'jpeg',
  bytesPerPixel = 0.3,
} = {}) {
  return writeCacheFile({ width, height, exifRotation, format, bytesPerPixel });
}

function rotateImage(image, degrees = 0) {
  return degrees % 180 === 0 ? image : { ...image, width: image.height, height: image.width };
}

function resizeImage(image, size) {
  const aspectRatio = image.width / image.height;
  const width = size.width ?? Math.floor(size.height * aspectRatio);
  const height = size.height ?? Math.floor(size.width / aspectRatio);
  return { ...image, width, height };
}

function decodeImage(uri) {
  const file = readFile(uri);
  if (!file.width) throw new Error(`Cannot decode uri=${uri}.`);
  return rotateImage(file, file.exifRotation);
}

function createImageRef({ width, height, bytesPerPixel }) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ format, compress }) {
      const byteCount = Math.round(width * height * bytesPerPixel * compress);
      const uri = writeCacheFile({ width, height, format, bytesPerPixel, byteCount });
      return { uri, width, height };
    },
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    const transforms = [];
    function addTransform(transform) {
      transforms.push(transform);
      return context;
    }
    const context = {
      rotate: (degrees) => addTransform((image) => rotateImage(image, degrees)),
      resize: (size) => addTransform((image) => resizeImage(image, size)),
      release() {},
      async renderAsync() {
        return createImageRef(transforms.reduce((image, apply) => apply(image), decodeImage(uri)));
      },
    };
    return context;
  },
};
