import {expect} from '@playwright/test';

const nextFrames = () =>
  new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));

/** Moves between a loaded app's screens as the Back button does, without loading it again. */
export const startTour = page => {
  const asking = new Set();
  page.on('request', request => asking.add(request));
  page.on('requestfinished', request => asking.delete(request));
  page.on('requestfailed', request => asking.delete(request));
  // The requests of a page that is left never finish.
  page.on('domcontentloaded', () => asking.clear());
  const spinners = page.locator('[aria-label="Loading"]:visible');

  const isQuiet = async () => {
    await page.evaluate(nextFrames);
    return asking.size === 0 && (await spinners.count()) === 0;
  };
  // Twice, because an answer can lead to the next question.
  const settle = () =>
    expect
      .poll(async () => (await isQuiet()) && isQuiet(), {
        intervals: [20],
        timeout: 30_000,
      })
      .toBe(true);

  const open = async address => {
    await page.evaluate(url => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
    await settle();
  };

  return {open, settle};
};
