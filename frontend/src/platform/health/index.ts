import type { HealthStore } from './types';

/** A browser has none. index.android.ts and index.ios.ts hold the phones'. */
export const healthStore: HealthStore | null = null;
