import type { Resource } from '../resource';

export const socialResource: Resource = { handlers: [] };
