import * as z from 'zod';
import { CHALLENGE_KINDS, CHALLENGE_STATES } from '../../social/challenge';
import { FRIEND_CODE_LENGTH, readFriendCode } from '../../social/friendCode';
import { displayNameSchema, idSchema, instantSchema } from '../fields';
import { endpoint, idParams, pageLimit, pageOf } from './endpoint';

export const SOCIAL_LIMITS = {
  /** Friends and unanswered requests together. */
  friends: 500,
  blocks: 500,
  /** Unfinished challenges that one athlete has opened. */
  liveChallenges: 20,
  /** How long a challenge may last, and how far ahead it may start. */
  challengeDays: 31,
  standings: 50,
} as const;

const friendCodeFormSchema = z.object({
  code: z
    .string()
    .max(300, 'This is too long to be a friend code')
    .refine(
      (text) => readFriendCode(text) !== null,
      `A friend code has ${FRIEND_CODE_LENGTH} letters and digits`,
    ),
});

const athleteSchema = z.object({ userId: idSchema, displayName: displayNameSchema });

export const contactSchema = athleteSchema.extend({
  relation: z.enum(['friend', 'incoming', 'outgoing', 'blocked']),
});
export type Contact = z.infer<typeof contactSchema>;

export const listFriends = endpoint({
  method: 'GET',
  path: '/friendships',
  summary: "The caller's friend code, friends, requests and blocked athletes",
  access: 'athlete',
  reply: z.object({ code: z.string(), contacts: z.array(contactSchema) }),
});

export const requestFriend = endpoint({
  method: 'POST',
  path: '/friendships',
  summary: "Ask a code's owner to be friends. Two athletes who ask each other are friends at once",
  access: 'athlete',
  rate: 'contribute',
  body: friendCodeFormSchema,
  reply: contactSchema,
});

export const acceptFriend = endpoint({
  method: 'PUT',
  path: '/friendships/:id/acceptance',
  summary: "Accept an athlete's friend request",
  access: 'athlete',
  params: idParams,
});

export const removeFriend = endpoint({
  method: 'DELETE',
  path: '/friendships/:id',
  summary: 'Remove a friend, or decline or withdraw a request',
  access: 'athlete',
  params: idParams,
});

export const renewFriendCode = endpoint({
  method: 'POST',
  path: '/me/friend-code',
  summary: "Replace the caller's friend code. The old one stops working",
  access: 'athlete',
  rate: 'occasional',
});

export const blockAthlete = endpoint({
  method: 'PUT',
  path: '/blocks/:id',
  summary: 'Remove a friend or a request, and refuse further requests from that athlete',
  access: 'athlete',
  params: idParams,
});

export const unblockAthlete = endpoint({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Lift a block',
  access: 'athlete',
  params: idParams,
});

export const challengeSchema = z.object({
  id: idSchema,
  kind: z.enum(CHALLENGE_KINDS),
  runId: idSchema,
  /** Null once the creator of a community challenge has deleted their account. */
  creatorId: idSchema.nullable(),
  opponentId: idSchema.nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  state: z.enum(CHALLENGE_STATES),
  winnerId: idSchema.nullable(),
  draw: z.boolean(),
  /** It ended less than a day ago, and a result raced inside its dates can still change the outcome. */
  provisional: z.boolean(),
  createdAt: instantSchema,
  runTitle: z.string(),
  creatorName: displayNameSchema.nullable(),
  opponentName: displayNameSchema.nullable(),
  winnerName: displayNameSchema.nullable(),
  athleteCount: z.int(),
  /** Whether the caller takes part. */
  joined: z.boolean(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** Its time and rank are null until the athlete has an attempt that counts. Once final, they outlive the attempt. */
export const standingSchema = athleteSchema.extend({
  attemptId: idSchema.nullable(),
  totalMs: z.int().nullable(),
  manual: z.boolean().nullable(),
  rank: z.int().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

const challengeDetailSchema = challengeSchema.extend({
  /** The fastest, then the caller where they rank lower. */
  standings: z.array(standingSchema),
});
export type ChallengeDetail = z.infer<typeof challengeDetailSchema>;

export const CHALLENGE_LISTS = ['current', 'community', 'past'] as const;
export type ChallengeList = (typeof CHALLENGE_LISTS)[number];

export const listChallenges = endpoint({
  method: 'GET',
  path: '/challenges',
  summary: "The caller's current or past challenges, or community ones to join. Newest first",
  access: 'athlete',
  query: z.object({
    list: z.enum(CHALLENGE_LISTS),
    runId: idSchema.optional(),
    limit: pageLimit(20, 100),
    cursor: z.string().max(120).optional(),
  }),
  reply: pageOf(challengeSchema),
});

export const getChallenge = endpoint({
  method: 'GET',
  path: '/challenges/:id',
  summary: "A community challenge or one of the caller's head-to-heads, with its standings",
  access: 'athlete',
  params: idParams,
  reply: challengeDetailSchema,
});

export const createChallenge = endpoint({
  method: 'PUT',
  path: '/challenges/:id',
  summary:
    'Challenge a friend on a shared run, or everyone when there is no opponent. A known id changes nothing',
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
  body: z.object({
    runId: idSchema,
    opponentId: idSchema.toLowerCase().nullable(),
    /** Null, or a time gone by, means now. */
    startsAt: instantSchema.nullable(),
    endsAt: instantSchema,
  }),
  reply: challengeDetailSchema,
});

export const withdrawChallenge = endpoint({
  method: 'DELETE',
  path: '/challenges/:id',
  summary: "Withdraw the caller's challenge, while nobody else has accepted or joined it",
  access: 'athlete',
  params: idParams,
});

export const answerChallenge = endpoint({
  method: 'PUT',
  path: '/challenges/:id/answer',
  summary: 'Accept or decline a head-to-head',
  access: 'athlete',
  params: idParams,
  body: z.object({ accept: z.boolean() }),
  reply: challengeDetailSchema,
});

export const joinChallenge = endpoint({
  method: 'PUT',
  path: '/challenges/:id/entry',
  summary: 'Join a community challenge. Attempts already made inside its dates count',
  access: 'athlete',
  params: idParams,
  reply: challengeDetailSchema,
});

export const leaveChallenge = endpoint({
  method: 'DELETE',
  path: '/challenges/:id/entry',
  summary: 'Leave a community challenge that has not ended',
  access: 'athlete',
  params: idParams,
});
