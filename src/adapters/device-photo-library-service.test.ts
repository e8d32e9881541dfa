import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

import { devicePhotoLibraryService } from './device-photo-library-service';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const mediaLibrary = {
    requestPermissionsAsync: jest.fn(),
    Asset: Object.assign(jest.fn(), { create: jest.fn() }),
  };
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExpoMediaLibraryNext' ? mediaLibrary : expo.requireNativeModule(name),
  };
});

const PNG_BYTES = Uint8Array.of(137, 80, 78, 71);
const nativeModule = requireNativeModule<{
  requestPermissionsAsync: jest.Mock;
  Asset: { create: jest.Mock };
}>('ExpoMediaLibraryNext');

function saveTestPng() {
  return devicePhotoLibraryService.savePng(PNG_BYTES, 'Deck.png');
}

beforeEach(() => {
  nativeModule.requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  nativeModule.Asset.create.mockReset().mockResolvedValue({ id: 'asset-1' });
});

test('savePng requests add-only access', async () => {
  await saveTestPng();
  expect(nativeModule.requestPermissionsAsync.mock.calls[0][0]).toBe(true);
});

test('savePng creates an asset from a file with the bytes', async () => {
  let assetBytes;
  nativeModule.Asset.create.mockImplementation(async (uri: string) => {
    assetBytes = new File(uri).bytesSync();
    return { id: 'asset-1' };
  });
  expect(await saveTestPng()).toBe('saved');
  expect(assetBytes).toEqual(PNG_BYTES);
});

test('savePng deletes its temporary file', async () => {
  await saveTestPng();
  expect(new File(nativeModule.Asset.create.mock.calls[0][0]).exists).toBe(false);
});

test('savePng returns denied and creates no asset without access', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await saveTestPng()).toBe('denied');
  expect(nativeModule.Asset.create).not.toHaveBeenCalled();
});

test('savePng rejects when the library fails', async () => {
  nativeModule.Asset.create.mockRejectedValue(new Error('disk full'));
  await expect(saveTestPng()).rejects.toThrow('disk full');
});

test('openSettings opens the system settings of the app', async () => {
  await devicePhotoLibraryService.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
