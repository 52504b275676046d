import { captureImage } from '../../src/platform/captureImage';
import type { Sharing } from '../../src/services/sharing';

function downloadFile(url: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Downloads the file in place of opening a share sheet. */
export const browserSharing: Sharing = {
  captureImage,
  shareImage: ({ uri, fileName }) => downloadFile(uri, fileName),
  shareCsvFile: ({ text, fileName }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: 'text/csv' })), fileName),
};
