import * as z from 'zod';
import { displayNameSchema, idSchema, instantSchema } from '../fields';
import { unitsSchema } from '../settings';
import { endpoint, idParams } from './endpoint';

export const INVITE_DAYS = 7;
export const RESET_LINK_MINUTES = 60;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.org');
const typedPasswordSchema = z.string().max(200, 'Use at most 200 characters');
const passwordSchema = typedPasswordSchema.min(1, 'Enter your password');
const newPasswordSchema = typedPasswordSchema.min(8, 'Use at least 8 characters');
/** The secret part of an invite or reset link. */
const linkTokenSchema = z.string().trim().min(1).max(100);

export const profileSchema = z.object({
  userId: idSchema,
  displayName: displayNameSchema,
  healthSync: z.boolean(),
  units: unitsSchema,
  /** Null for an account made by an invite link, until its holder adds one. */
  email: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/account',
  summary: 'Make an account with an email and a password',
  access: 'public',
  rate: 'signIn',
  body: z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema }),
  reply: sessionSchema,
});

export const checkAccount = endpoint({
  method: 'GET',
  path: '/auth/account/:id',
  summary: 'Whether an account still exists',
  access: 'public',
  rate: 'signIn',
  params: idParams,
  reply: z.object({ exists: z.boolean() }),
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/session',
  summary: 'Sign in with an email and a password',
  access: 'public',
  rate: 'signIn',
  body: z.object({ email: emailSchema, password: passwordSchema }),
  reply: sessionSchema,
});

export const signOut = endpoint({
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Revoke the token that makes this call',
  access: 'athlete',
});

export const requestReset = endpoint({
  method: 'POST',
  path: '/auth/reset-link',
  summary: 'Mail a password reset link, if the address has an account',
  access: 'public',
  rate: 'signIn',
  body: z.object({ email: emailSchema }),
  reply: z.object({ delivery: z.enum(['mail', 'operator']) }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset',
  summary: 'Set a new password with a reset link, and revoke every older token',
  access: 'public',
  rate: 'signIn',
  body: z.object({ token: linkTokenSchema, password: newPasswordSchema }),
  reply: sessionSchema,
});

export const createInvite = endpoint({
  method: 'POST',
  path: '/invites',
  summary: 'Make a single-use invite link',
  access: 'athlete',
  rate: 'occasional',
  reply: z.object({ url: z.string(), expiresAt: instantSchema }),
});

export const previewInvite = endpoint({
  method: 'POST',
  path: '/invites/preview',
  summary: "An unused invite link's sender",
  access: 'public',
  rate: 'signIn',
  body: z.object({ token: linkTokenSchema }),
  reply: z.object({ senderName: z.string() }),
});

export const joinByInvite = endpoint({
  method: 'POST',
  path: '/auth/invite',
  summary: 'Make an account from an invite link, as a friend of its sender',
  access: 'public',
  rate: 'signIn',
  body: z.object({
    token: linkTokenSchema,
    /** Random and known only to this device, so that it alone can repeat a call whose reply was lost. */
    requestId: idSchema,
    displayName: displayNameSchema,
  }),
  reply: sessionSchema,
});

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/invites/accept',
  summary: "Become a friend of an invite link's sender",
  access: 'athlete',
  body: z.object({ token: linkTokenSchema }),
  reply: z.object({ senderName: z.string() }),
});

export const getProfile = endpoint({
  method: 'GET',
  path: '/me',
  summary: "The caller's profile",
  access: 'athlete',
  reply: profileSchema,
});

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the display name or preferences',
  access: 'athlete',
  body: profileSchema.pick({ displayName: true, healthSync: true, units: true }).partial(),
  reply: profileSchema,
});

export const setCredentials = endpoint({
  method: 'PUT',
  path: '/me/credentials',
  summary: 'Set the email, the password or both, and revoke every other token',
  access: 'athlete',
  rate: 'password',
  body: z.object({
    email: emailSchema,
    /** Without one, the password stays. An account that has none needs it. */
    password: newPasswordSchema.optional(),
    /** Needed once the account has a password. */
    currentPassword: typedPasswordSchema.optional(),
  }),
  reply: profileSchema,
});

export const exportMyData = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything that the server holds about the caller',
  access: 'athlete',
  rate: 'occasional',
  reply: z.record(z.string(), z.unknown()),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account with its rows and files',
  access: 'athlete',
});
