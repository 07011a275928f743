import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const { resolve } = createRequire(import.meta.url);
const packageFolder = (name: string): string =>
  path.dirname(resolve(`${name}/package.json`));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const MAY_HOLD_WORKLETS =
  /(app\/src|react-native-(reanimated|gesture-handler|worklets))\/.*\.[jt]sx?$/;

/** Without Reanimated's Babel plugin an animation never learns which values it depends on. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: MAY_HOLD_WORKLETS,
      code: /worklet|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};

/** The server sends these as they are, and so spends no time on compressing. */
const gzipped: Plugin = {
  name: 'gzipped',
  async writeBundle({ dir = '' }, bundle) {
    for (const name of Object.keys(bundle)) {
      const file = path.join(dir, name);
      await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
    }
  },
};

export default defineConfig({
  root: path.join(import.meta.dirname, 'web'),
  plugins: [worklets, gzipped],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.NOTICE_BOARD_API_URL': JSON.stringify(''),
  },
  resolve: {
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
    alias: [
      {
        find: /^react-native$/,
        replacement: packageFolder('react-native-web'),
      },
      // The entry that Metro uses, which behaves differently under React 19.
      {
        find: /^react-native-render-html$/,
        replacement: `${packageFolder('react-native-render-html')}/src`,
      },
    ],
  },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
