import type { DocumentPicker } from '@services/types';

const selectFile = (accept: string): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

export const createBrowserDocumentPicker = (): DocumentPicker => ({
  pickCsvFile: async () => {
    const file = await selectFile('.csv,.tsv,.txt');
    if (!file) {
      return null;
    }
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
});
