export { ErrorScreen as ErrorBoundary } from '../features/launch/error-screen';
export { RootLayout as default } from '../features/launch/root-layout';

// A deep link opens its screen above Projects, so that Back has a destination.
export const unstable_settings = { anchor: 'index' };
