export type PhotoLibraryService = {
  /** Requests add-only access and saves the image. `fileName` includes the extension. */
  savePng: (pngBytes: Uint8Array, fileName: string) => Promise<'saved' | 'denied'>;
  /** Opens the system settings page where the user can grant access. */
  openSettings: () => Promise<void>;
};
