import { randomUUID } from 'node:crypto';
import { confirmEdit, getStation, proposeEdit } from '@ows/core/contract/api/stations';
import { createAccount, signIn } from '../account';
import { expect, test } from '../support/test';
import { addStation } from './fixtures';

test("a form left open keeps others' edits, and proposals are withdrawn or refused", async ({ page }) => {
  const params = { id: (await addStation(page, { name: 'Dock bars', lat: 53.55, lon: 9.97 })).id };
  const [bo, cy] = [await createAccount(page), await createAccount(page)];
  const propose = async (changes) =>
    (await bo.call(proposeEdit, { params, body: { id: randomUUID(), changes } })).edits[0].id;
  await signIn(page);
  await page.goto(`/station/${params.id}`);
  await page.getByTestId('add-facts').click();
  await page.getByTestId('fact-lit-true').click();
  await page.getByTestId('fact-link').fill('javascript:alert(1)');
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('fact-link-note')).toContainText('https://');
  await page.getByTestId('fact-link').fill('');

  await cy.call(confirmEdit, {
    params: { ...params, editId: await propose({ pieces: { wall_bars: true } }) },
  });
  await propose({ name: 'Wrong name' });
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('proposed-edit').first()).toContainText('Lit at night: Yes');
  expect((await cy.call(getStation, { params })).edits[0].changes).toEqual({ facts: { lit: true } });

  await page.getByTestId('reject-edit').click();
  await page.getByTestId('withdraw-edit').click();
  await expect(page.getByTestId('proposed-edit')).toHaveCount(0);
  expect((await cy.call(getStation, { params })).edits).toMatchObject([
    { changes: { name: 'Wrong name' }, rejections: 1 },
  ]);
});

test('after a lost reply, Add station keeps the corrections and never calls a published station private', async ({
  page,
}) => {
  const athlete = await signIn(page);
  const loseNextReply = (pattern) =>
    page.route(pattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const onServer = async () =>
    (await athlete.call(getStation, { params: { id: page.url().split('/').at(-1) } })).station;
  async function addWithLostReply(lat, name) {
    await page.goto(`/station/new?lat=${lat}&lon=24.9`);
    await page.getByTestId('place-pin').click();
    await page.getByTestId('name').fill(name);
    await loseNextReply('**/stations');
    const failed = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
    await page.getByTestId('save-station').click();
    await failed;
  }

  await addWithLostReply(60.1, 'Pier brs');
  await page.getByTestId('name').fill('Pier bars');
  await page.getByTestId('has-rings').click();
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('station-name')).toHaveText('Pier bars');
  expect(await onServer()).toMatchObject({ name: 'Pier bars', equipment: ['rings'], status: 'pending' });
  await page.getByTestId('withdraw-station').click();
  await expect(page.getByTestId('station-standing')).toHaveText(/Private spot/);
  expect((await onServer()).status).toBe('removed');

  await addWithLostReply(60.2, 'My garden');
  await page.route('**/stations/*', (route) => route.abort(), { times: 1 });
  await page.getByTestId('share-station').click();
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('station-standing')).toHaveText(/May be shared/);
  await page.getByTestId('keep-private').click();
  await expect(page.getByTestId('station-standing')).toHaveText(/Private spot/);
  expect((await onServer()).status).toBe('removed');
});
