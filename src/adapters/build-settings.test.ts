import { readBuildSettings } from './build-settings';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_SERVER_URL: 'https://api.example.com',
    EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
    EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  });
});

test('readBuildSettings returns the three URLs', () => {
  expect(readBuildSettings()).toEqual({
    serverUrl: 'https://api.example.com',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  });
});

test.each(['', 'http://api.example.com'])(
  'readBuildSettings rejects the server URL "%s"',
  (url) => {
    Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: url });
    expect(readBuildSettings).toThrow('EXPO_PUBLIC_SERVER_URL must be an https URL');
  },
);
