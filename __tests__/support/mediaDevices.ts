import type { Recording } from '@domain/records';

import type { Device } from './device';

/** Makes the device's transfers real requests, with a few bytes as the file. */
export const connectTransfers = ({ services }: Device) => {
  const { mediaFiles } = services.audio;
  mediaFiles.uploadFile.mockImplementation(async ({ url, headers }) => {
    const response = await fetch(url, {
      method: 'PUT',
      headers,
      body: 'audio',
    });
    return { status: response.status, body: await response.text() };
  });
  mediaFiles.downloadFile.mockImplementation(async request => {
    const response = await fetch(request.url, { headers: request.headers });
    if (response.ok) {
      mediaFiles.addFile(request.recordingId);
    }
    return { status: response.status, body: await response.text() };
  });
  return mediaFiles;
};

export const addLocalFile = (
  { services, audio }: Device,
  { id }: Recording,
) => {
  services.audio.mediaFiles.addFile(id);
  return audio.refreshLocalFiles();
};
