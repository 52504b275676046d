import type { SharedCsvFile, SharedImage } from '../../src/services/sharing';

/** Records what the app hands to the share sheet. */
export function createFakeSharing() {
  const images: SharedImage[] = [];
  const csvFiles: SharedCsvFile[] = [];
  return {
    images,
    csvFiles,
    captureImage: async () => 'file:///cache/capture.jpg',
    shareImage: async (image: SharedImage) => void images.push(image),
    shareCsvFile: async (file: SharedCsvFile) => void csvFiles.push(file),
  };
}
