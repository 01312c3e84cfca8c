import { type AnyInput, type Endpoint, type InputOf, urlOf } from '@ows/core/contract/api/endpoint';
import { Platform } from 'react-native';

const ORIGIN = /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d+)?$/i;

export function readApiOrigin(setting: string | undefined, pageOrigin: string | null): string | null {
  const origin = setting?.trim().replace(/\/+$/, '');
  if (!origin) return pageOrigin;
  if (ORIGIN.test(origin)) return origin;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an origin such as https://stations.example.org, not "${setting}"`,
  );
}

/** The server's origin, which also serves the web app's links. Null in a phone build that was given none. */
export const API_ORIGIN = readApiOrigin(
  process.env.EXPO_PUBLIC_API_URL,
  Platform.OS === 'web' ? location.origin : null,
);

/** The full address of an endpoint, such as a photo's for an image view. */
export function apiUrl<E extends Endpoint>(endpoint: E, input?: InputOf<E>): string {
  return `${API_ORIGIN ?? ''}${urlOf(endpoint, input as AnyInput)}`;
}
