import * as z from 'zod';
import { idSchema } from '../fields';
import { endpoint } from './endpoint';

const feedbackMessageSchema = z
  .string()
  .trim()
  .min(3, 'Use at least 3 characters')
  .max(2000, 'Use at most 2000 characters')
  .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text.replace(/\s/g, '')), 'Remove control characters');

export const postFeedback = endpoint({
  method: 'POST',
  path: '/feedback',
  summary: "Leave a message for the server's operator",
  access: 'athlete',
  rate: 'occasional',
  body: z.object({ id: idSchema, message: feedbackMessageSchema }),
});
