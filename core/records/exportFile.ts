import * as z from 'zod';
import { instantSchema } from '../contract/fields';
import { versionedSchema } from './format';
import { RECORD_KINDS } from './kinds';
import { readServerPart } from './serverPart';

export const EXPORT_FORMAT = 2;
export const MAX_EXPORT_BYTES = 400 * 2 ** 20;

/** One kind's records on their way out. */
export interface ExportedKind {
  format: number;
  readable: unknown[];
  /** Newer and damaged ones, as they are stored. */
  unreadable: unknown[];
}

export interface ExportParts {
  exportedAt: string;
  kinds: Record<string, ExportedKind>;
  /** Settings, tracks and whatever else of the device's is no record. */
  extras: Record<string, unknown>;
  server: Record<string, unknown> | null;
  /** Why an account's export lacks the server's part. */
  serverMissing: 'session-expired' | 'unreachable' | null;
}

/** Format 1 with more beside it, so whatever read `device.workouts` still can. */
export function writeExport({ kinds, extras, ...rest }: ExportParts): string {
  const each = <T>(part: (kind: ExportedKind) => T): Record<string, T> =>
    Object.fromEntries(Object.entries(kinds).map(([name, kind]) => [name, part(kind)]));
  return JSON.stringify({
    format: EXPORT_FORMAT,
    ...rest,
    formats: each((kind) => kind.format),
    device: { ...extras, ...each((kind) => kind.readable) },
    unreadable: each((kind) => kind.unreadable),
  });
}

const fieldsSchema = z.record(z.string(), z.unknown());
const headingSchema = z.looseObject({ format: z.int().min(1), exportedAt: instantSchema });
const bodySchema = z.object({
  /** Absent from format 1, where every record has format 1. */
  formats: z.record(z.string(), z.int().min(1)).default({}),
  device: z.looseObject({ settings: fieldsSchema, tracks: fieldsSchema }),
  unreadable: z.record(z.string(), z.array(z.unknown())).default({}),
  server: fieldsSchema.nullable(),
});

export type ExportRefusal = 'empty' | 'foreign' | 'damaged' | 'newer';

export interface ExportContents {
  exportedAt: string;
  /** For each kind asked for, its records as `decodeRecord` takes them. An id may come twice, the device's first. */
  records: Record<string, unknown[]>;
  /** Records of kinds that this release does not have. */
  ofNewerKinds: number;
  settings: Record<string, unknown>;
  tracks: Record<string, unknown>;
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function countDistinct(records: readonly unknown[]): number {
  return new Set(records.map((record) => versionedSchema.safeParse(record).data?.data.id ?? record)).size;
}

/** Reads an export of any format up to today's. Its records are not yet checked. */
export function readExport(fileText: string, kinds: readonly string[]): ExportContents | ExportRefusal {
  // `trim` also drops the byte-order mark that some editors add.
  const text = fileText.trim();
  if (text === '') return 'empty';
  const json = parsed(text);
  if (json === undefined) return /^\{\s*"format":\s*\d+,\s*"exportedAt"/.test(text) ? 'damaged' : 'foreign';
  const heading = headingSchema.safeParse(json).data;
  if (!heading) return 'foreign';
  if (heading.format > EXPORT_FORMAT) return 'newer';
  const body = bodySchema.safeParse(json).data;
  if (!body) return 'device' in heading ? 'damaged' : 'foreign';

  const { formats, device, unreadable, server } = body;
  if (kinds.some((name) => !Array.isArray(device[name] ?? []))) return 'damaged';
  const fromServer = readServerPart(server, formats);
  const listed = (list: unknown, format: number): unknown[] =>
    Array.isArray(list) ? list.map((data: unknown) => ({ format, data })) : [];
  const recordsOf = (name: string): unknown[] => [
    ...listed(device[name], formats[name] ?? 1),
    ...(Object.hasOwn(unreadable, name) ? unreadable[name]! : []),
    ...(fromServer.records.get(name) ?? []),
  ];
  const newerKinds = [...new Set([...Object.keys(formats), ...fromServer.records.keys()])].filter(
    (name) => !Object.hasOwn(RECORD_KINDS, name),
  );
  // A track that the device could not read was exported as null.
  const deviceTracks = Object.entries(device.tracks).filter(([, track]) => track !== null);
  return {
    exportedAt: heading.exportedAt,
    records: Object.fromEntries(kinds.map((name) => [name, recordsOf(name)])),
    ofNewerKinds: newerKinds.reduce((count, name) => count + countDistinct(recordsOf(name)), 0),
    settings: device.settings,
    tracks: Object.fromEntries([...fromServer.tracks, ...deviceTracks]),
  };
}
