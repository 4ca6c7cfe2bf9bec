import {fileURLToPath} from 'node:url';
import {defineConfig, mergeConfig} from 'vite';
import appConfig from '../../app/vite.config.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig(env =>
  mergeConfig(appConfig(env), {
    root: here('.'),
    cacheDir: here('dist/cache'),
    build: {outDir: here('dist/app'), reportCompressedSize: false},
  }),
);
