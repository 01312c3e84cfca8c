import { fileURLToPath } from 'node:url';

// This file and the installed command's bundle both sit one folder below the package root.
const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const PACKAGE_ROOT = fromRoot('');
export const MIGRATIONS_DIR = fromRoot('backend/migrations');
export const WEB_BUILD_DIR = fromRoot('frontend/dist');
