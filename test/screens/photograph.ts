import {ROLES} from '@ropeline/core/permissions';
import {kebabCase} from 'es-toolkit';
import {signIn} from '../e2e/support/actions';
import {addressOf, mayOpen, memberScreens, signedOutScreens} from './catalogue';
import {startTour} from './tour';

const TALLEST = 2400;

/** How far the topmost sheet, or else the screen, can scroll. */
const hiddenHeight = () => {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1);
  return Math.max(
    0,
    ...[...(top ?? document).querySelectorAll('div')]
      .filter(box => box.checkVisibility({visibilityProperty: true}))
      .filter(box => /auto|scroll/.test(getComputedStyle(box).overflowY))
      .map(box => box.scrollHeight - box.clientHeight),
  );
};

/** The app scrolls inside its window, so the window grows to show it all. */
const shootWhole = async (page, tour, path, tallest = TALLEST) => {
  const window = page.viewportSize();
  const hidden = await page.evaluate(hiddenHeight);
  if (hidden > 0) {
    const height = Math.min(window.height + hidden, tallest);
    await page.setViewportSize({...window, height});
    await tour.settle();
  }
  await page.screenshot({path});
  await page.setViewportSize(window);
};

const shotsOf = (entries, venue) =>
  entries.flatMap(({path, states, tallest}) => {
    const address = addressOf(path, venue);
    // A new venue has no rows to open a sheet on.
    const moves = Object.entries({'': null, ...(venue.rows.event && states)});
    return address
      ? moves.map(([state, move]) => ({
          name: kebabCase(`${path} ${state}`),
          address,
          move,
          tallest,
        }))
      : [];
  });

const firstRoleFor = entry => ROLES.find(role => mayOpen(role, entry));

/** What these roles see is not what an owner sees. */
const OWN_VIEWS = {
  door: ['More'],
  server: ['Reservations', 'Reservation'],
  promoter: ['Guests'],
};

/** A venue's pictures, grouped by who signs in for them. */
export const sittingsOf = venue => [
  {shots: shotsOf(signedOutScreens, venue)},
  ...ROLES.filter(role => venue.logins[role].user).map(role => ({
    login: venue.logins[role],
    shots: [
      ...shotsOf(
        memberScreens.filter(entry => firstRoleFor(entry) === role),
        venue,
      ),
      ...shotsOf(
        memberScreens.filter(({screen}) => OWN_VIEWS[role]?.includes(screen)),
        venue,
      )
        .filter(({move}) => !move)
        .map(shot => ({...shot, name: `${shot.name}-as-${role}`})),
    ],
  })),
];

/** Signs in, and returns the function that takes one picture. */
export const startSitting = async (page, venue, login) => {
  const tour = startTour(page);
  await (login ? signIn(page, login) : tour.load('/app/'));

  let isFresh = true;
  return async ({address, move, tallest}, path) => {
    if (isFresh) await tour.open(address);
    else {
      // The last move may have left a sheet open, a form filled or the network off.
      await page.context().setOffline(false);
      await tour.load(address);
    }
    isFresh = !move;
    if (move) {
      await move(page, venue);
      await tour.settle();
    }
    await shootWhole(page, tour, path, tallest);
  };
};

export const photographPage = async (page, {url, html, move}, path) => {
  // A blank page first, so that no earlier page's policy applies to a mail.
  await page.goto(url ?? 'about:blank');
  if (html) await page.setContent(html);
  await move?.(page);
  await page.waitForLoadState();
  await page.screenshot({path, fullPage: true});
};
