import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** Reanimated's hooks do nothing until its Babel plug-in has run over their callers. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'post',
  transform: {
    filter: {
      id: { exclude: /react-native-reanimated/ },
      code: /useAnimated(Style|Props|Reaction)\(|useDerivedValue\(/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** The app under react-native-web. It only ever talks to the emulators. */
export default defineConfig({
  root: path.resolve('web'),
  logLevel: 'error',
  plugins: [rnw(), worklets],
  define: { __APP_ENV__: JSON.stringify({ PORT_OFFSET: process.env.PORT_OFFSET }) },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: path.resolve('web/dist'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
  },
});
