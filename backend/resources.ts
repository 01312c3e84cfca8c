import { ownDataResource } from './accounts/ownData';
import { accountsResource } from './accounts/routes';
import { feedbackResource } from './feedback/routes';
import { photosResource } from './photos/routes';
import { placesResource } from './places/routes';
import { racesResource } from './races/routes';
import type { Resource } from './resource';
import { socialResource } from './social/routes';
import { stationsResource } from './stations/routes';
import { syncResource } from './sync/routes';

const FEATURES: readonly Resource[] = [
  accountsResource,
  stationsResource,
  photosResource,
  placesResource,
  syncResource,
  racesResource,
  socialResource,
  feedbackResource,
];

export const RESOURCES: readonly Resource[] = [...FEATURES, ownDataResource(FEATURES)];

export const JOBS = RESOURCES.flatMap(({ jobs }) => jobs ?? []);
