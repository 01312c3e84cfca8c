import { MIGRATIONS_DIR } from '../paths';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };
