import * as z from 'zod';
import { displayNameSchema, idSchema, instantSchema, lineSchema } from '../fields';
import { endpoint, idParams, pageLimit, pageOf } from './endpoint';

export const MAX_TIP_LENGTH = 200;

export const tipDraftSchema = z.object({ text: lineSchema(3, MAX_TIP_LENGTH) });

const tipSchema = tipDraftSchema.extend({
  id: idSchema,
  stationId: idSchema,
  userId: idSchema,
  authorName: displayNameSchema,
  createdAt: instantSchema,
});
export type Tip = z.infer<typeof tipSchema>;

export const listTips = endpoint({
  method: 'GET',
  path: '/stations/:id/tips',
  summary: "A station's tips, newest first, without those that the caller reported",
  access: 'athlete',
  params: idParams,
  query: z.object({ limit: pageLimit(20, 50), cursor: z.string().max(120).optional() }),
  reply: pageOf(tipSchema),
});

export const addTip = endpoint({
  method: 'POST',
  path: '/stations/:id/tips',
  summary: 'Add a short tip. Repeating the call with other words corrects it',
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
  body: tipDraftSchema.extend({ id: idSchema }),
  reply: tipSchema,
});

export const deleteTip = endpoint({
  method: 'DELETE',
  path: '/tips/:id',
  summary: "Delete one's own tip",
  access: 'athlete',
  params: idParams,
});

export const reportTip = endpoint({
  method: 'POST',
  path: '/tips/:id/report',
  summary: 'Report a tip. Each athlete counts once',
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
});
