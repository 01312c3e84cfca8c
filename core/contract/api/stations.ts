import * as z from 'zod';
import { idSchema, instantSchema, latSchema, lineSchema, lonSchema } from '../fields';
import { stationDraftSchema, stationSchema } from '../station';
import { endpoint, idParams, pageLimit, pageOf } from './endpoint';

/** Reports from this many athletes remove a station or hide a photo. */
export const REPORTS_TO_REMOVE = 3;
export const REPORT_REASONS = ['gone', 'wrongPlace', 'duplicate', 'unsafe', 'other'] as const;
export const MAX_OPEN_EDITS = 10;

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

export const stationEditSchema = stationDraftSchema.extend({
  id: idSchema,
  stationId: idSchema,
  proposedBy: idSchema,
  createdAt: instantSchema,
});
export type StationEdit = z.infer<typeof stationEditSchema>;

export const stationDetailSchema = z.object({
  station: stationSchema,
  /** Proposals that wait for a second athlete, newest first. */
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
  body: stationDraftSchema.extend({ id: idSchema }),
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
  summary: "Propose an edit. An author's edit to their own pending station applies at once",
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
  body: stationDraftSchema.extend({ id: idSchema }),
  reply: stationDetailSchema,
});

export const confirmEdit = endpoint({
  method: 'POST',
  path: '/stations/:id/edits/:editId/confirm',
  summary: "Confirm another athlete's proposal, which changes the station",
  access: 'athlete',
  rate: 'contribute',
  params: idParams.extend({ editId: idSchema }),
  reply: stationDetailSchema,
});
