import type { Observable } from 'rxjs';

export type NetworkService = {
  /** Emits when the device joins a network. */
  reconnect$: Observable<unknown>;
};
