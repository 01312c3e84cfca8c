import * as z from 'zod';
import { EQUIPMENT_IDS } from '../../stations/equipment';
import { idSchema, instantSchema, latSchema, lineSchema, lonSchema } from '../fields';
import { stationDraftSchema, stationSchema } from '../station';
import { describedStationSchema, stationChangesSchema } from '../stationChanges';
import { endpoint, idParams, pageLimit, pageOf } from './endpoint';

/** Reports from this many athletes remove a station or hide a photo or a tip. */
export const REPORTS_TO_REMOVE = 3;
export const REPORT_REASONS = ['gone', 'wrongPlace', 'duplicate', 'unsafe', 'other'] as const;
export const MAX_OPEN_EDITS = 10;
/** One "No" would let anybody discard others' work. */
export const REJECTIONS_TO_CLOSE = 2;
export const MAX_MOVE_M = 200;
/** No station is added or moved closer than this to another. */
export const MIN_APART_M = 20;

const BBOX_HELP = 'Give west,south,east,north in degrees, with south at most north';
const degrees = z.string().trim().min(1, BBOX_HELP).pipe(z.coerce.number<string>(BBOX_HELP));

/** `west,south,east,north`. West beyond east means that the box crosses the antimeridian. */
const bboxSchema = z
  .string()
  .max(120)
  .transform((text) => text.split(','))
  .pipe(z.array(degrees).length(4, BBOX_HELP))
  .transform(([west, south, east, north]): unknown => ({ west, south, east, north }))
  .pipe(
    z
      .object({ west: lonSchema, south: latSchema, east: lonSchema, north: latSchema })
      .refine(({ south, north }) => south <= north, BBOX_HELP),
  );

/** The draft's fields show the station as it would be with `changes`. */
export const stationEditSchema = stationDraftSchema.extend({
  id: idSchema,
  stationId: idSchema,
  proposedBy: idSchema,
  changes: stationChangesSchema,
  /** How many athletes have answered "No". */
  rejections: z.int().nonnegative(),
  createdAt: instantSchema,
});
export type StationEdit = z.infer<typeof stationEditSchema>;

export const stationDetailSchema = z.object({
  station: stationSchema,
  /** Proposals that wait for a second athlete, newest first, without those that the caller rejected. */
  edits: z.array(stationEditSchema),
  reportedByMe: z.boolean(),
});
export type StationDetail = z.infer<typeof stationDetailSchema>;

export const listStations = endpoint({
  method: 'GET',
  path: '/stations',
  summary: 'Stations in a box. Removed ones are listed too, so that a cache can drop them',
  access: 'athlete',
  query: z.object({ bbox: bboxSchema, limit: pageLimit(200, 500), cursor: z.string().max(120).optional() }),
  reply: pageOf(stationSchema),
});

export const getStation = endpoint({
  method: 'GET',
  path: '/stations/:id',
  summary: 'A station with its open edit proposals',
  access: 'athlete',
  params: idParams,
  reply: stationDetailSchema,
});

export const createStation = endpoint({
  method: 'POST',
  path: '/stations',
  summary: 'Add a station, pending until a second athlete confirms it',
  access: 'athlete',
  rate: 'contribute',
  body: describedStationSchema.extend({ id: idSchema }),
  reply: stationDetailSchema,
});

export const confirmStation = endpoint({
  method: 'POST',
  path: '/stations/:id/confirm',
  summary: "Confirm another athlete's pending station",
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
  reply: stationDetailSchema,
});

export const withdrawStation = endpoint({
  method: 'DELETE',
  path: '/stations/:id',
  summary: "Withdraw one's own unconfirmed station. Adding it again brings it back",
  access: 'athlete',
  params: idParams,
  reply: stationDetailSchema,
});

export const markPiece = endpoint({
  method: 'PUT',
  path: '/stations/:id/equipment/:piece',
  summary: 'Mark a piece as broken or repaired, at once',
  access: 'athlete',
  rate: 'contribute',
  params: idParams.extend({ piece: z.enum(EQUIPMENT_IDS) }),
  body: z.object({ broken: z.boolean() }),
  reply: stationDetailSchema,
});

export const reportStation = endpoint({
  method: 'POST',
  path: '/stations/:id/report',
  summary: 'Report a station. Each athlete counts once',
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
  body: z.object({ reason: z.enum(REPORT_REASONS), note: lineSchema(0, 200).optional() }),
  reply: stationDetailSchema,
});

export const proposeEdit = endpoint({
  method: 'POST',
  path: '/stations/:id/edits',
  summary:
    "Propose `changes`, or whole fields to compare with the station. An author's edit to their own pending station applies at once",
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
  body: stationDraftSchema.partial().extend({ id: idSchema, changes: stationChangesSchema.optional() }),
  reply: stationDetailSchema,
});

const editParams = idParams.extend({ editId: idSchema });

export const confirmEdit = endpoint({
  method: 'POST',
  path: '/stations/:id/edits/:editId/confirm',
  summary: "Confirm another athlete's proposal, which changes the station",
  access: 'athlete',
  rate: 'contribute',
  params: editParams,
  reply: stationDetailSchema,
});

export const rejectEdit = endpoint({
  method: 'POST',
  path: '/stations/:id/edits/:editId/reject',
  summary: "Answer No to another athlete's proposal. Two such answers close it",
  access: 'athlete',
  rate: 'contribute',
  params: editParams,
  reply: stationDetailSchema,
});

export const withdrawEdit = endpoint({
  method: 'DELETE',
  path: '/stations/:id/edits/:editId',
  summary: "Withdraw one's own proposal",
  access: 'athlete',
  params: editParams,
  reply: stationDetailSchema,
});
