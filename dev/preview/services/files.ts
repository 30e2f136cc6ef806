import type { FileService, PickedFile } from '@/types/services';

function pickFile(mimeTypes: string[] = []): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const { name, size, type: mimeType } = file;
      resolve({ uri: URL.createObjectURL(file), name, size, mimeType });
    };
    input.click();
  });
}

/** The browser's file chooser stands in for the pickers, and a download for the share sheet. */
export const files: FileService = {
  pickDocument: pickFile,
  pickPhoto: () => pickFile(['image/*']),
  requestCameraPermission: async () => 'granted',
  takePhoto: () => pickFile(['image/*']),
  openSettings: async () => undefined,
  async createFormData({ uri, name }, fieldName = 'file') {
    const form = new FormData();
    form.append(fieldName, await (await fetch(uri)).blob(), name);
    return form;
  },
  async share({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
