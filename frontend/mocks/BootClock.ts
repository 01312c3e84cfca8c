/** jest-expo uses this in place of modules/boot-clock. */
export const nowMs = (): number => performance.now();
