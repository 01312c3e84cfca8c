import type { Resource } from '../resource';

export const racesResource: Resource = { handlers: [] };
