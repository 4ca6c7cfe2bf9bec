import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Without this, gestures and animations silently do nothing in a browser. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(\/app\/src\/.*\.tsx?|\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js)$/,
      // A browser has one thread, so only these hooks need what the plugin adds.
      code: /\buse(Animated\w+|DerivedValue|\w+Gesture|Handler)\(/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: here('.'),
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
});

// The libraries keep their own browser code in `.web` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// Some React Native libraries ship JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root: here('web'),
    publicDir: here('web/public'),
    base: '/app/',
    define,
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
        plugins: [worklets()],
      },
    },
    build: {
      outDir: here('dist'),
      emptyOutDir: true,
      // One file, all of which the door needs when it restarts offline.
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {moduleTypes},
    },
    plugins: [
      worklets(),
      react(),
      VitePWA({
        registerType: 'autoUpdate',
        injectRegister: 'script-defer',
        manifest: {
          name: 'Ropeline',
          short_name: 'Ropeline',
          theme_color: '#FF8A3C',
          icons: [{src: 'icon.svg', sizes: 'any', type: 'image/svg+xml'}],
        },
        workbox: {
          globPatterns: ['**/*.{html,js,css,png,wasm}'],
          maximumFileSizeToCacheInBytes: 10_000_000,
          clientsClaim: true,
          skipWaiting: true,
        },
      }),
    ],
  };
});
