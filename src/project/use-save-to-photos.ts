import { toast } from 'sonner-native';

import { createFileName } from './file-name';
import { useServices } from '../services/services';
import { useAsyncAction } from '../ui/use-async-action';

type PhotoRequest = {
  /** The file name derives from it. */
  title: string;
  createPng: () => Promise<Uint8Array>;
};

type PhotoSaver = { saveToPhotos: (request: PhotoRequest) => void; isSaving: boolean };

/** Long enough to read the message and reach its button. */
const DENIAL_TOAST_DURATION_MS = 10_000;

/** Saves one image at a time to Photos, and reports success, denial or failure in a toast. */
export function useSaveToPhotos(): PhotoSaver {
  const { photoLibrary } = useServices();

  function showDenialToast(): void {
    const toastId = toast.error('Photos access is off', {
      description: 'Allow this app to add photos in Settings, then try again.',
      duration: DENIAL_TOAST_DURATION_MS,
      action: {
        label: 'Open Settings',
        onClick: () => {
          toast.dismiss(toastId);
          photoLibrary.openSettings().catch(() => toast.error('Couldn’t open Settings'));
        },
      },
    });
  }

  async function savePhoto({ title, createPng }: PhotoRequest): Promise<void> {
    const result = await photoLibrary.savePng(await createPng(), createFileName(title, 'png'));
    if (result === 'saved') toast.success('Saved to Photos');
    else showDenialToast();
  }

  const { runAction, isRunning } = useAsyncAction(savePhoto, () =>
    toast.error('Couldn’t save the image', {
      description: 'Check that your device has free space, then try again.',
    }),
  );
  return { saveToPhotos: runAction, isSaving: isRunning };
}
