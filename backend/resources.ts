import { placesResource } from './places/routes';
import { racesResource } from './races/routes';
import type { Resource } from './resource';
import { socialResource } from './social/routes';

export const RESOURCES: readonly Resource[] = [placesResource, racesResource, socialResource];
