import {test as base, expect} from '@playwright/test';
import {CHROMIUM_ARGS, findChromium} from '../../support/chromium';
import {startTestServer} from '../../support/testServer';
import {friday} from '../../support/times';
import {openVenue} from '../../support/venue';
import {APP_FOLDER} from './buildApp';
import {createCamera} from './camera';

export {expect};

const perWorker = fixture => [fixture, {scope: 'worker'}];

const failOnPageErrors = context => {
  context.on('weberror', thrown =>
    expect
      .soft(thrown.error().stack, 'an uncaught error in the page')
      .toBeNull(),
  );
};

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
export const test = base.extend({
  server: perWorker(async ({}, provide) => {
    const server = await startTestServer({appFolder: APP_FOLDER});
    await provide(server);
    await server.stop();
  }),

  camera: perWorker(async ({}, provide) => {
    const camera = createCamera();
    await provide(camera);
    camera.remove();
  }),

  launchOptions: perWorker(({camera}, provide) =>
    provide({
      executablePath: findChromium(),
      args: [...CHROMIUM_ARGS, ...camera.chromiumArgs],
    }),
  ),

  baseURL: ({server}, provide) => provide(server.url),

  freshStart: [
    ({server, camera}, provide) => {
      server.clock.set(friday('23:00'));
      camera.clear();
      return provide();
    },
    {auto: true},
  ],

  context: ({context}, provide) => {
    failOnPageErrors(context);
    return provide(context);
  },

  /** A new venue in New York, with its owner. */
  club: async ({server}, provide) => provide(await openVenue(server)),

  /** Opens a page with storage of its own, as on another phone. */
  anotherDevice: async ({browser}, provide) => {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      failOnPageErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
