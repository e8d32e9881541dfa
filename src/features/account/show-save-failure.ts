import { toast } from 'sonner-native';

import { WRITE_FAILURE_HINT } from '../../ui/write-failure-hint';

export function showSaveFailure(): void {
  toast.error('The change could not be saved', { description: WRITE_FAILURE_HINT });
}
