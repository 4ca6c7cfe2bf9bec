import {expect} from '@playwright/test';

/** Waits for the page to be drawn. A long list's spinner lies below the window, and does not count. */
const isDrawn = async () => {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  return [...document.querySelectorAll('[aria-label=Loading]')]
    .map(spinner => spinner.getBoundingClientRect())
    .every(({top, height}) => height === 0 || top > innerHeight);
};

/** Moves between a loaded app's screens as the Back button does, without loading it again. */
export const startTour = page => {
  const asking = new Set();
  page.on('request', request => asking.add(request));
  page.on('requestfinished', request => asking.delete(request));
  page.on('requestfailed', request => asking.delete(request));
  // The requests of a page that is left never finish.
  page.on('domcontentloaded', () => asking.clear());

  const isQuiet = async () =>
    (await page.evaluate(isDrawn)) && asking.size === 0;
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

  const load = async address => {
    await page.goto(address);
    await page.getByRole('main').waitFor();
    await settle();
  };

  return {load, open, settle};
};
