import type { RestAlert } from './types';

/** A page cannot schedule a notification without a push server. Its timers and voice go on in a hidden tab. */
export const restAlert: RestAlert = {
  schedule: () => Promise.resolve(true),
  cancel: () => Promise.resolve(),
};
