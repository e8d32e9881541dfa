import { useSessionState } from './session-context';
import type { Units } from '../engine/units/units';
import { useServices } from '../services/services';

export function useDefaultUnits(): Units {
  const { localeUnits } = useServices();
  return useSessionState(
    ({ settings }) => settings.user?.defaultUnits ?? settings.guestUnits ?? localeUnits,
  );
}
