import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {chromium} from '@playwright/test';
import buildApp, {APP_FOLDER} from '../e2e/support/buildApp';
import {createCamera} from '../e2e/support/camera';
import {CHROMIUM_ARGS, findChromium} from '../support/chromium';
import {startTestServer} from '../support/testServer';
import {friday} from '../support/times';
import {photographPage, sittingsOf, startSitting} from './photograph';
import {publicPages} from './publicPages';
import {troubledPayments} from './troubledPayments';
import {extremeVenue, newVenue, sampleVenue} from './venues';

// npm run screens -- [pattern for names such as sample/door-ga] [--width 360]...

const FOLDER = fileURLToPath(new URL('../../screens', import.meta.url));
const UPRIGHT_TABLET = 1180;
const VENUES = {sample: sampleVenue, new: newVenue, extreme: extremeVenue};

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    width: {type: 'string', multiple: true, default: ['360', '820', '1280']},
  },
});
const wanted = new RegExp(positionals[0] ?? '');

const planSittings = async server => {
  const sittings = [];
  for (const [folder, prepare] of Object.entries(VENUES)) {
    const venue = await prepare(server);
    for (const {login, shots} of sittingsOf(venue))
      sittings.push({
        folder,
        shots,
        start: page => startSitting(page, venue, login),
      });
  }
  const pages = Object.entries(await publicPages(server));
  sittings.push({
    folder: 'public',
    shots: pages.map(([name, shot]) => ({...shot, name})),
    start: page => (shot, path) => photographPage(page, shot, path),
  });
  return sittings
    .map(({folder, shots, start}) => ({
      start,
      shots: shots
        .map(shot => ({...shot, name: `${folder}/${shot.name}`}))
        .filter(({name}) => wanted.test(name)),
    }))
    .filter(({shots}) => shots.length > 0);
};

const photographAt = async (width, sittings, browser, baseURL) => {
  for (const {start, shots} of sittings) {
    const page = await browser.newPage({
      baseURL,
      viewport: {width, height: width === 820 ? UPRIGHT_TABLET : 800},
      permissions: ['camera'],
      serviceWorkers: 'block',
    });
    page.setDefaultTimeout(15_000);
    const photograph = await start(page);
    for (const shot of shots) {
      const file = `${shot.name}.${width}.png`;
      try {
        await photograph(shot, `${FOLDER}/${file}`);
        console.log(`screens/${file}`);
      } catch (error) {
        console.error(`No picture for ${file}: ${error.message}`);
        process.exitCode = 1;
      }
    }
    await page.close();
  }
};

const executablePath = findChromium();
buildApp();
const server = await startTestServer({
  appFolder: APP_FOLDER,
  payments: troubledPayments(),
});
const camera = createCamera();
const browser = await chromium.launch({
  executablePath,
  args: [...CHROMIUM_ARGS, ...camera.chromiumArgs],
});
try {
  server.clock.set(friday('00:50'));
  const sittings = await planSittings(server);
  await Promise.all(
    values.width.map(width =>
      photographAt(Number(width), sittings, browser, server.url),
    ),
  );
} finally {
  await browser.close();
  await server.stop();
  camera.remove();
}
