import {execFileSync} from 'node:child_process';
import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const SOURCES = [
  'app/App.tsx',
  'app/src',
  'app/web',
  'app/vite.config.mts',
  'core/src',
  'dev/app',
  'package-lock.json',
];

export const APP_FOLDER = join(ROOT, 'dev/app/dist/app');

const changedAt = path => {
  const stats = statSync(path, {throwIfNoEntry: false});
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter(name => name !== 'dist');
  return Math.max(...names.map(name => changedAt(join(path, name))));
};

/** Builds the app as for production, with the recording printer handed in. */
export default () => {
  const builtAt = changedAt(join(APP_FOLDER, 'sw.js'));
  if (SOURCES.every(source => changedAt(join(ROOT, source)) < builtAt)) return;
  execFileSync(
    'npx',
    [
      'vite',
      'build',
      '--config',
      'dev/app/vite.config.mts',
      '--logLevel',
      'error',
    ],
    {cwd: ROOT, stdio: 'inherit'},
  );
};
