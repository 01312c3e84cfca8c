import { postFeedback } from '@ows/core/contract/api/feedback';
import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import * as z from 'zod';
import { useTestApi } from '../testing/testApi';
import { JSON_LIMITS } from './jsonLimits';
import { validatorCompiler } from './validator';

const api = useTestApi();
const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

it.each([
  ['32 levels', '['.repeat(6e6)],
  ['250000 lists and objects', `[${'{},'.repeat(2e6)}{}]`],
])('refuses 6 MB past the limit of %s without parsing it', async (limit, payload) => {
  const { token } = await api.signUp();
  const parse = vi.spyOn(JSON, 'parse');
  const response = await api.inject({
    method: 'PUT',
    url: `/attempts/${randomUUID()}`,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json; charset=utf-8' },
    payload,
  });
  expect(parse.mock.calls.some(([text]) => text === payload)).toBe(false);
  parse.mockRestore();
  expect([response.statusCode, response.json().message]).toEqual([400, expect.stringContaining(limit)]);
});

it('counts levels exactly, and not the brackets in an athlete’s text', async () => {
  const athlete = await api.signUp();
  const statusOf = async (body) =>
    (await athlete.send(postFeedback, { body: { id: randomUUID(), message: 'Hello', ...body } })).statusCode;
  expect(await statusOf({ message: `\\"${'[{'.repeat(100)}` })).toBe(204);
  expect(await statusOf({ more: nested(JSON_LIMITS.depth - 1) })).toBe(204);
  expect(await statusOf({ message: 'Ends in \\', more: nested(JSON_LIMITS.depth) })).toBe(400);
});

it('stops checking a list at its first bad item', () => {
  const validate = validatorCompiler({ schema: z.object({ track: z.array(z.object({ lat: z.number() })) }) });
  expect(validate({ track: Array(1000).fill({}) }).error).toMatchObject([{ instancePath: '/track/0/lat' }]);
});
