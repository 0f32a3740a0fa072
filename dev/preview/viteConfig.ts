import { transformAsync } from '@babel/core';
import path from 'node:path';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';
import { ACCESS_TOKEN_PARAMETER, API_PATH, PUSH_GATEWAY_PATH } from './conventions';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];

/** react-native-toast-message publishes JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated finds the shared values that a worklet depends on through this Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /node_modules\/(?!react-native-keyboard-controller)/ },
      code: /react-native-(reanimated|gesture-handler|keyboard-controller)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? code, map: JSON.stringify(result?.map) };
    },
  },
};

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(__dirname, '../../.data/vite'),
    mode,
    logLevel: 'warn',
    clearScreen: false,
    plugins: [workletsPlugin],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: WEB_FIRST_EXTENSIONS },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: WEB_FIRST_EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
      },
    },
    build: {
      minify: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
}

function createProxyRule(pathPrefix: string, target: string): ProxyOptions {
  return { target, ws: true, rewrite: url => url.slice(pathPrefix.length) };
}

/** Serves the API and the push gateway from the preview's origin, because the server has no CORS. */
export function createProxy(apiUrl: string, pushGatewayUrl: string): Record<string, ProxyOptions> {
  return {
    [`${PUSH_GATEWAY_PATH}/`]: createProxyRule(PUSH_GATEWAY_PATH, pushGatewayUrl),
    [`${API_PATH}/`]: {
      ...createProxyRule(API_PATH, apiUrl),
      configure(proxy) {
        proxy.on('proxyReqWs', request => {
          const { pathname, searchParams } = new URL(request.path, apiUrl);
          request.path = pathname;
          request.setHeader('Authorization', `Bearer ${searchParams.get(ACCESS_TOKEN_PARAMETER)}`);
        });
      },
    },
  };
}
