import type { ClockReading } from '@ows/core/races/clock';
import { requireNativeModule } from 'expo';

/** From modules/boot-clock. React Native's `performance.now()` stands still while a phone sleeps. */
interface BootClockModule {
  nowMs(): number;
}

const bootClock = requireNativeModule<BootClockModule>('BootClock');

export function readClocks(): ClockReading {
  return { monotonicMs: bootClock.nowMs(), wallMs: Date.now() };
}
