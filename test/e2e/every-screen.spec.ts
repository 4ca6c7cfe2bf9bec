import {readdirSync} from 'node:fs';
import {ROLES} from '@ropeline/core/permissions';
import {difference} from 'es-toolkit';
import {
  addressOf,
  mayOpen,
  memberScreens,
  signedOutScreens,
} from '../screens/catalogue';
import {declaredScreens} from '../screens/declaredScreens';
import {startTour} from '../screens/tour';
import {sampleVenue} from '../screens/venues';
import {friday} from '../support/times';
import {accessibilityFindings, signIn} from './support/actions';
import {expect, test} from './support/fixtures';

const AREAS = readdirSync(
  new URL('../../app/src/locales/en', import.meta.url),
).map(file => file.replace('.ts', ''));
// i18next shows a missing text as its key, and a missing value as its placeholder.
const UNFINISHED_TEXT = new RegExp(
  `\\b(${AREAS.join('|')})\\.[a-z][\\w.]+|\\{\\{.*?\\}\\}|\\b(undefined|null|NaN)\\b|\\[object `,
  'g',
);
const FAILURES = ['No permission', 'This screen stopped', 'This didn’t load'];

const readWords = () =>
  [
    document.title,
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label]')].map(
      ({ariaLabel}) => ariaLabel,
    ),
  ].join('\n');

/** What sticks out of the window. Only a row of segments may scroll sideways. */
const findOverhang = () =>
  [...document.querySelectorAll('body div, body input, body button')]
    .filter(box => {
      const {left, right} = box.getBoundingClientRect();
      return (
        (left < -1 || right > innerWidth + 1) &&
        !box.parentElement.closest('[role=radiogroup], [aria-hidden=true]')
      );
    })
    .map(box => box.innerText || box.outerHTML);

const visitAll = async (page, tour, entries, venue) => {
  for (const {screen, path} of entries) {
    const address = addressOf(path, venue);
    await tour.open(address);
    const words = await page.evaluate(readWords);
    const failures = [
      ...FAILURES,
      ...(screen === 'NotFound' ? [] : ['Nothing here']),
    ].filter(failure => words.split('\n').includes(failure));

    expect.soft(page.url(), path).toContain(address);
    expect
      .soft(
        [
          ...failures,
          ...(words.match(UNFINISHED_TEXT) ?? []),
          ...(await page.evaluate(findOverhang)),
          ...(await accessibilityFindings(page)),
        ],
        path,
      )
      .toEqual([]);
  }
};

test.beforeEach(({page, server}) => {
  page.on('console', message => {
    if (message.type() === 'error')
      expect.soft(message.text(), `the console at ${page.url()}`).toBeNull();
  });
  page.on('request', request => {
    const {host} = new URL(request.url());
    if (host && host !== new URL(server.url).host)
      expect.soft(request.url(), 'a request to another host').toBeNull();
  });
});

test('the catalogue has every declared screen', () => {
  const declared = declaredScreens.map(({name}) => name);
  const listed = [...signedOutScreens, ...memberScreens].map(
    ({screen}) => screen,
  );
  expect(difference(declared, listed)).toEqual([]);
  expect(difference(listed, declared)).toEqual([]);
});

test('every screen before signing in', async ({page}) => {
  const tour = startTour(page);
  await tour.load('/app/');
  await visitAll(page, tour, signedOutScreens, {});
});

// An owner and a manager have the same screens, so they see them at the two extremes.
const WIDTHS = {manager: 1280, host: 820};

for (const role of ROLES) {
  test(`every screen as ${role}`, async ({page, server}) => {
    test.slow();
    server.clock.set(friday('00:50'));
    const venue = await sampleVenue(server);

    const tour = startTour(page);

    await page.setViewportSize({width: WIDTHS[role] ?? 360, height: 800});
    await signIn(page, venue.logins[role]);
    await visitAll(
      page,
      tour,
      memberScreens.filter(
        entry => mayOpen(role, entry) && addressOf(entry.path, venue),
      ),
      venue,
    );
  });
}
