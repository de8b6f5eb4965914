import { STORED_PHOTO_SIDE_PIXELS } from '@wallet/domain';
import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotosService } from '../device-services.ts';
import { deleteCachedFile } from './delete-cached-file.ts';

const JPEG_QUALITY = 0.85;
/** The subdirectory of the cache in which expo-image-picker writes its files. */
const PICKER_CACHE_DIRECTORY = 'ImagePicker';

/** Scales the selected image down and converts it to JPEG, since the server does not accept HEIC. */
async function encodePhoto({ assets }: ImagePickerResult): Promise<string | null> {
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  try {
    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > STORED_PHOTO_SIDE_PIXELS) {
      context.resize({ [asset.width > asset.height ? 'width' : 'height']: STORED_PHOTO_SIDE_PIXELS });
    }
    const image = await context.renderAsync();
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
    deleteCachedFile(uri);
    return base64 ?? null;
  } finally {
    deleteCachedFile(asset.uri);
  }
}

function deleteCachedPhotos(): void {
  const directory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY);
  if (directory.exists) {
    directory.delete();
  }
}

export async function getInterruptedPhoto(): Promise<string | null> {
  try {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? await encodePhoto(result) : null;
  } finally {
    // A pending result refers to a copy. The camera's full-resolution original is still in the cache.
    deleteCachedPhotos();
  }
}

export const photos: PhotosService = {
  takePhoto: async (facing) => encodePhoto(await launchCameraAsync({ cameraType: CameraType[facing] })),
  pickPhoto: async () => encodePhoto(await launchImageLibraryAsync({ mediaTypes: 'images' })),
  // On iOS, the camera and the picker are part of the app.
  getInterruptedPhoto: Platform.OS === 'android' ? getInterruptedPhoto : null,
  deleteCachedPhotos,
};
