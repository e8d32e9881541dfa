import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import type { PhotoLibraryService } from '../services/photo-library-service';

const IS_ADD_ONLY = true;

export const devicePhotoLibraryService: PhotoLibraryService = {
  async savePng(pngBytes, fileName) {
    const { granted } = await requestPermissionsAsync(IS_ADD_ONLY);
    if (!granted) return 'denied';
    const file = new File(Paths.cache, fileName);
    await file.write(pngBytes);
    try {
      // Both platforms copy the file into the library.
      await Asset.create(file.uri);
    } finally {
      file.delete();
    }
    return 'saved';
  },
  openSettings: () => Linking.openSettings(),
};
