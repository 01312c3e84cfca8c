import { expect, it } from 'vitest';
import { readConfig } from './config';

it('listens on loopback unless told otherwise, and takes an empty variable as unset', () => {
  expect(readConfig({ PORT: '', HOST: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    TRUSTED_PROXIES: [],
  });
});

it('takes an address as people type it', () => {
  expect(readConfig({ PUBLIC_URL: ' HTTPS://Stations.Example.org/ ' }).PUBLIC_URL).toBe(
    'https://stations.example.org',
  );
});

it.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'stations.example.org'],
  ['PUBLIC_URL', 'https://example.org/app'],
  ['DATABASE_URL', 'mysql://localhost/ows'],
  ['SMTP_URL', 'smtp://localhost'],
  ['ANDROID_PACKAGE', 'org.example.stations'],
  ['APPLE_APP_IDS', 'org.example.stations'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} `));
});
