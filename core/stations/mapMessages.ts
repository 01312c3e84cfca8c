// The map page bundles this file, so it uses the small build of zod.
import * as z from 'zod/mini';

const MAX_PINS = 1000;
const MAX_MESSAGE_LENGTH = 400_000;

const keySchema = z.string().check(z.maxLength(64));
const positionShape = {
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
};
const cameraSchema = z.object({
  centre: z.object(positionShape),
  zoom: z.number().check(z.gte(0), z.lte(24)),
});

export const PIN_KINDS = ['cluster', 'calisthenics', 'trail', 'pending', 'private', 'sample', 'you'] as const;
export type PinKind = (typeof PIN_KINDS)[number];

const pinSchema = z.object({
  ...positionShape,
  key: keySchema,
  kind: z.enum(PIN_KINDS),
  /** Drawn on or under the pin: a cluster's count, or a word such as "Sample". */
  text: z.string().check(z.maxLength(24)),
  /** Read by screen readers. */
  label: z.string().check(z.maxLength(200)),
  selected: z.boolean(),
});
export type MapPin = z.infer<typeof pinSchema>;

const toMapSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('camera'), camera: cameraSchema }),
  z.object({ type: z.literal('pins'), pins: z.array(pinSchema).check(z.maxLength(MAX_PINS)) }),
]);
export type MessageToMap = z.infer<typeof toMapSchema>;

const fromMapSchema = z.discriminatedUnion('type', [
  /** The page is listening. The first camera makes it load the map. */
  z.object({ type: z.literal('listening') }),
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('failed') }),
  z.object({ type: z.literal('moved'), camera: cameraSchema }),
  z.object({ type: z.literal('pinTapped'), key: keySchema }),
  z.object({ type: z.literal('groundTapped') }),
]);
export type MessageFromMap = z.infer<typeof fromMapSchema>;

function read<T>(schema: z.ZodMiniType<T>, text: unknown): T | null {
  if (typeof text !== 'string' || text.length > MAX_MESSAGE_LENGTH) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Null for anything that is not one of the app's messages. */
export function readMessageToMap(text: unknown): MessageToMap | null {
  return read(toMapSchema, text);
}

/** Null for anything that is not one of the page's messages. Someone else's script runs in that page. */
export function readMessageFromMap(text: unknown): MessageFromMap | null {
  return read(fromMapSchema, text);
}
