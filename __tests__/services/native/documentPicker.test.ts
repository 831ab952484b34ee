import { NativeModules } from 'react-native';

import type { DocumentPicker } from '@services/types';

const DOCUMENT = { uri: 'content://documents/1', name: 'reeds.csv', size: 3 };
/** Not valid UTF-8. */
const FILE_BYTES = [0x4c, 0xe9, 0x67];

// The library resolves its native module at import.
const pickNatively = jest.fn();
NativeModules.RNDocumentPicker = { pick: pickNatively };
const picker: DocumentPicker =
  require('@services/native/documentPicker').createNativeDocumentPicker();

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async () => new Response(new Uint8Array(FILE_BYTES)));

beforeEach(() => {
  fetchSpy.mockClear();
  pickNatively.mockResolvedValue([{ ...DOCUMENT }]);
});

test('reports the name and size without reading the file', async () => {
  const file = await picker.pickCsvFile();

  expect(file).toMatchObject({ fileName: 'reeds.csv', sizeBytes: 3 });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reads the bytes of the picked file undecoded', async () => {
  const file = await picker.pickCsvFile();

  expect(await file?.readBytes()).toEqual(new Uint8Array(FILE_BYTES));
  expect(fetchSpy).toHaveBeenCalledWith(DOCUMENT.uri);
});

test('measures a file whose provider omits the size', async () => {
  pickNatively.mockResolvedValue([{ ...DOCUMENT, size: null }]);

  expect(await picker.pickCsvFile()).toMatchObject({ sizeBytes: 3 });
});

test('resolves to null when the picker is cancelled', async () => {
  pickNatively.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickCsvFile()).toBeNull();
});

test('rejects with any other picker error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pickNatively.mockRejectedValue(error);

  await expect(picker.pickCsvFile()).rejects.toBe(error);
});
