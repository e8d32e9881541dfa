import { downloadFile } from './download-file';
import type { PhotoLibraryService } from '../../src/services/photo-library-service';

/** Downloads images. With `photos=denied`, access is denied until `openSettings` is called. */
export function createBrowserPhotoLibraryService(params: URLSearchParams): PhotoLibraryService {
  let isDenied = params.get('photos') === 'denied';
  return {
    async savePng(pngBytes, fileName) {
      if (isDenied) return 'denied';
      downloadFile(new Uint8Array(pngBytes), fileName);
      return 'saved';
    },
    async openSettings() {
      isDenied = false;
    },
  };
}
