// Builds the release bundle for each phone as its native build would, and fails
// on what Jest and the browser would hide.
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {memoize} from 'es-toolkit';
import {missingGlobals} from './support/hermesGlobals.mts';

const app = path.resolve(import.meta.dirname, '..');
const root = path.dirname(app);
const {resolve} = createRequire(import.meta.url);

const inPackage = (name: string, file: string) =>
  path.join(path.dirname(resolve(`${name}/package.json`)), file);

const HERMESC = {
  'darwin arm64': 'hermesc/osx-bin/hermesc',
  'darwin x64': 'hermesc/osx-bin/hermesc',
  'linux x64': 'hermesc/linux64-bin/hermesc',
  'win32 x64': 'hermesc/win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];

const NOT_FOR_PHONES =
  /^((app|core)\/)?(dev|test|web|server|src\/device\/browser)\//;

/** Library code that names a missing global on a path that a phone never takes. */
const NEVER_REACHED: Record<string, string[]> = {
  // Printing pictures.
  '@point-of-sale/receipt-printer-encoder': ['document'],
  // The fetch adapter; a phone uses XMLHttpRequest.
  axios: ['ReadableStream'],
  // The `list` and `relativetime` formats, and a text direction inside a `try`.
  i18next: ['Intl.ListFormat', 'Intl.RelativeTimeFormat', 'Intl.Locale'],
  // Drawing on a canvas; the app draws its QR codes as SVG.
  qrcode: ['document'],
  // These first ask whether it exists, or whether they are in a browser.
  'react-hook-form': ['HTMLElement', 'HTMLFormElement', 'crypto.randomUUID'],
  'react-native': ['document'],
  'react-native-reanimated': ['location'],
  uuid: ['crypto.randomUUID'],
};

const run = (file: string, args: string[]) =>
  promisify(execFile)(file, args, {cwd: app});

/** The source map lists Metro's prelude, then the modules in the bundle's order. */
const modulesIn = async (bundle: string) => {
  const {sources} = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
  const [, ...modules] = (await readFile(bundle, 'utf8')).split(/^(?=__d\()/m);
  return sources.slice(-modules.length).map((source, index) => ({
    file: path.relative(root, source).replaceAll(path.sep, '/'),
    code: modules[index],
  }));
};

// The two bundles share most modules, but for the ids at each one's end.
const missingIn = memoize(missingGlobals, {
  getCacheKey: code => code.slice(0, code.lastIndexOf('}')),
});

const faultsIn = ({file, code}) => {
  if (NOT_FOR_PHONES.test(file)) return [`${file} must not be in the bundle`];
  const library = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(file)?.[1];
  return missingIn(code)
    .filter(name => !NEVER_REACHED[library]?.includes(name))
    .map(name => `${file} uses ${name}, which Hermes lacks`);
};

const compile = async (bundle: string) => {
  if (!HERMESC) return 'not compiled, as hermesc has no build for this machine';
  // The optimiser takes most of the time, and finds no fault in the source.
  const flags = ['-w', '-O0', '-emit-binary', `-out=${bundle}.hbc`];
  await run(inPackage('hermes-compiler', HERMESC), [...flags, bundle]);
  return 'compiled to Hermes bytecode';
};

const check = async (platform: string, folder: string) => {
  const bundle = path.join(folder, `${platform}.js`);
  await run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.tsx',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);

  const [compiled, faults] = await Promise.all([
    compile(bundle),
    modulesIn(bundle).then(modules => modules.flatMap(faultsIn)),
  ]);
  console.log(`${platform}: ${compiled}`);
  for (const fault of faults) console.error(`${platform}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
};

const folder = await mkdtemp(path.join(tmpdir(), 'ropeline-bundles-'));
try {
  await Promise.all([check('android', folder), check('ios', folder)]);
} finally {
  await rm(folder, {recursive: true});
}
