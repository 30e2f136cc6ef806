import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import type { FileService, PickedFile } from '@/types/services';

import { toPermissionState } from './permissions';

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.7,
  // Converts HEIC to JPEG on iOS.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickedPhoto({ assets }: ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  if (!asset) return null;
  // The asset's own name and size describe the original, not the compressed copy.
  const { name, size } = new File(asset.uri);
  return { uri: asset.uri, name, size, mimeType: asset.mimeType ?? 'image/jpeg' };
}

/** Returns an empty cache directory, so that at most one shared file remains on the phone. */
function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const files: FileService = {
  async pickDocument(mimeTypes = ['*/*']) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = asset;
    return { uri, name, mimeType, size: asset.size ?? new File(uri).size };
  },
  pickPhoto: async () => toPickedPhoto(await launchImageLibraryAsync(PHOTO_OPTIONS)),
  requestCameraPermission: async () => toPermissionState(await requestCameraPermissionsAsync()),
  takePhoto: async () => toPickedPhoto(await launchCameraAsync(PHOTO_OPTIONS)),
  openSettings: () => Linking.openSettings(),
  async createFormData({ uri, name, mimeType }, fieldName = 'file') {
    const form = new FormData();
    // React Native streams a part given as { uri, name, type }; the DOM types do not know it.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
    return form;
  },
  async share({ name, mimeType, bytes }) {
    const file = new File(resetShareDirectory(), name.replace(/[\\/:*?"<>|#%]/g, '-'));
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
