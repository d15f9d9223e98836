import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoResult, PhotoSource } from '../../services/photo-picker';

const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };
const UNREADABLE_RESULT: PhotoResult = { status: 'failed', reason: 'photoUnreadable' };

/** The picker's file can be HEIC and can hold GPS tags. Encoding from its pixels drops all metadata. */
async function encodeJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_SIDE_PX, maxHeight: MAX_SIDE_PX });
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
}

/** `deleteFile` removes the unencrypted copies that the picker and the encoder leave in the cache. */
export function createExpoPhotoPicker(deleteFile: (uri: string) => void): PhotoPicker {
  async function readPhoto({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const { uri, base64 } = await encodeJpeg(asset.uri).finally(() => deleteFile(asset.uri));
    deleteFile(uri);
    return base64 ? { status: 'picked', photoBase64: base64 } : UNREADABLE_RESULT;
  }

  async function launchPicker(source: PhotoSource): Promise<PhotoResult> {
    // The system's photo picker needs no permission.
    if (source === 'library') return readPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'failed', reason: 'cameraDenied' };
    return readPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  }

  async function readPendingPhoto(): Promise<PhotoResult> {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return { status: 'cancelled' };
    return 'code' in result ? UNREADABLE_RESULT : readPhoto(result);
  }

  return {
    pickPhoto: (source) => launchPicker(source).catch(() => UNREADABLE_RESULT),
    recoverPhoto: () => readPendingPhoto().catch(() => UNREADABLE_RESULT),
  };
}
