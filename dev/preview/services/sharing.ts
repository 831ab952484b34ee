import type { Sharing } from '@services/types';

const downloadBlob = (blob: Blob, fileName: string): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Shares a file by downloading it. */
export const createBrowserSharing = (): Sharing => ({
  shareText: async ({ text, fileName, mimeType }) =>
    downloadBlob(new Blob([text], { type: mimeType }), fileName),
  shareFile: async ({ uri, fileName }) => {
    const response = await fetch(uri);
    downloadBlob(await response.blob(), fileName);
  },
});
