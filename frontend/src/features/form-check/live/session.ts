export type { LiveCoach as Session } from './liveCoach';
