import type {
  DocumentPicker,
  Files,
  LocalFile,
  ShareSheet,
} from '../../../app/src/types/device.types';
import { previewState } from '../previewState';

export function createLocalFile(blob: Blob): LocalFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}

export async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

/** Opens the browser's file chooser. Returns undefined on cancellation. */
export function chooseFile(acceptedTypes: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export const files: Files = {
  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, await readBlob(file));
  },
  async deleteFile(file) {
    URL.revokeObjectURL(file.uri);
  },
};

/** Downloads the file. */
export const shareSheet: ShareSheet = {
  async shareFile(file) {
    previewState.sharedFiles.push(file);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.contents], { type: file.mimeType }));
    link.download = file.fileName;
    link.click();
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile('*/*');
    return file && { fileName: file.name, byteCount: file.size, readText: () => file.text() };
  },
};
