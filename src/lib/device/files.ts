import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/types/services';

const PHOTO_QUALITY = 0.7;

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
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: PHOTO_QUALITY,
      // Converts HEIC to JPEG on iOS.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // The asset's own name and size describe the original, not the compressed copy.
    const { name, size } = new File(asset.uri);
    return { uri: asset.uri, name, size, mimeType: asset.mimeType ?? 'image/jpeg' };
  },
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
