import { expect, test } from './support/test';
import { outcomeOf, REAL_SQUATS } from './support/videoFiles';

test('a real video gives ten squats, of which the fourth opens on the knees and the first is clean', async ({
  page,
}) => {
  expect(await outcomeOf(page, REAL_SQUATS)).toBe('10');
  const review = page.getByTestId('review');
  const shownSecond = () => review.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

  await page.getByTestId('rep-row').nth(3).click();
  await expect(review.getByTestId('review-verdict')).toContainText('Your knees caved inwards');
  await expect(review.getByTestId('review-marks')).toBeVisible();
  await expect(review.getByTestId('review-callout')).toHaveText(/\d.*target.*\d/i);
  // The clip's labels have the fourth rep turning at 13.3 s.
  await expect.poll(async () => Math.abs((await shownSecond()) - 13.3)).toBeLessThan(0.8);
  await review.getByTestId('back').click();

  await page.getByTestId('rep-row').first().click();
  await expect(review.getByTestId('review-verdict')).toContainText('No fault seen');
  await expect(review.getByTestId(/^review-(marks|callout)$/)).toHaveCount(0);
});
