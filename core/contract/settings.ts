import * as z from 'zod';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const VOICE_MODES = ['coach', 'counts', 'mute'] as const;
export type VoiceMode = (typeof VOICE_MODES)[number];

/** This device's choices. Every field has a default, so settings saved before a field existed still open. */
export const settingsSchema = z.object({
  onboarded: z.boolean().default(false),
  units: unitsSchema.default('metric'),
  level: z.enum(LEVELS).default('beginner'),
  voice: z.enum(VOICE_MODES).default('coach'),
  cameraFacing: z.enum(['front', 'back']).default('front'),
  healthSync: z.boolean().default(false),
  /** Workouts that ended before the toggle went on are not written. */
  healthSyncSince: z.iso.datetime().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
