import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '@services/types';

/** Mail and storage apps also label CSV files as plain text or as Excel files. */
const CSV_FILE_TYPES = [types.csv, types.plainText, types.xls].flat();

/** React Native's `fetch` reads `file://` and Android's `content://` URIs. */
const readFileBytes = async (uri: string): Promise<Uint8Array> => {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
};

export const createNativeDocumentPicker = (): DocumentPicker => ({
  pickCsvFile: async () => {
    try {
      const [{ uri, name, size }] = await pick({ type: CSV_FILE_TYPES });
      return {
        fileName: name ?? 'Spreadsheet',
        // An Android document provider may omit the size.
        sizeBytes: size ?? (await readFileBytes(uri)).length,
        readBytes: () => readFileBytes(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
});
