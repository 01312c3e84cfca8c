import type { Resource } from '../resource';

export const placesResource: Resource = { handlers: [] };
