import once from 'lodash/once';

const STORE_NAME = 'blobs';

type BlobStore = {
  listKeys: () => Promise<string[]>;
  /** Returns the blobs whose key starts with `keyPrefix`, in key order. */
  readBlobs: (keyPrefix: string) => Promise<Blob[]>;
  writeBlob: (key: string, blob: Blob) => Promise<void>;
  deleteBlobs: (keyPrefix: string) => Promise<void>;
};

const toKeyRange = (keyPrefix: string): IDBKeyRange =>
  IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);

const createBlobStore = (databaseName: string): BlobStore => {
  const openDatabase = once(
    () =>
      new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () =>
          request.result.createObjectStore(STORE_NAME);
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      }),
  );

  const runRequest = async <T>(
    createRequest: (store: IDBObjectStore) => IDBRequest<T>,
  ): Promise<T> => {
    const database = await openDatabase();
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  };

  return {
    listKeys: async () =>
      (await runRequest(store => store.getAllKeys())).map(String),
    readBlobs: keyPrefix =>
      runRequest(store => store.getAll(toKeyRange(keyPrefix))),
    writeBlob: async (key, blob) => {
      await runRequest(store => store.put(blob, key));
    },
    deleteBlobs: keyPrefix =>
      runRequest(store => store.delete(toKeyRange(keyPrefix))),
  };
};

/** Keyed by recording id. */
export const mediaStore = createBlobStore('reedwell-media');

/** Keyed by `<recording id>/<segment index>`. */
export const segmentStore = createBlobStore('reedwell-segments');
