import { toast } from 'sonner-native';

import { WRITE_FAILURE_HINT } from '../../ui/write-failure-hint';

export function showSaveFailure(): void {
  toast.error('Couldn’t save the change', { description: WRITE_FAILURE_HINT });
}
