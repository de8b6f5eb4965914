import { STORED_PHOTO_SIDE_PIXELS } from '@wallet/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { CameraType, type ImagePickerResult, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotosService } from '../device-services.ts';

const JPEG_QUALITY = 0.85;

/** Scales the selected image down and converts it to JPEG, since the server does not accept HEIC. */
async function encodePhoto({ assets }: ImagePickerResult): Promise<string | null> {
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > STORED_PHOTO_SIDE_PIXELS) {
    context.resize({ [asset.width > asset.height ? 'width' : 'height']: STORED_PHOTO_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });

  // Both files are copies in the app's cache, which must not keep identity photos.
  new File(asset.uri).delete();
  new File(uri).delete();
  return base64 ?? null;
}

export const photos: PhotosService = {
  takePhoto: async (facing) => encodePhoto(await launchCameraAsync({ cameraType: CameraType[facing] })),
  pickPhoto: async () => encodePhoto(await launchImageLibraryAsync({ mediaTypes: 'images' })),
};
