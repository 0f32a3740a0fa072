/** Each layer of src/ may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['store'],
  ['api', 'services'],
  ['utils', 'constants', 'theme', 'i18n'],
];

/** Declarations without behaviour, which every layer may import. */
const SHARED_DECLARATIONS = { api: ['./generated'], navigation: ['./routes.ts'] };

function forbidImports(targetDirectories, sourceDirectories) {
  return sourceDirectories.map(source => ({
    target: targetDirectories.map(target => `./src/${target}`),
    from: `./src/${source}`,
    except: SHARED_DECLARATIONS[source] ?? [],
  }));
}

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  forbidImports(layer, LAYERS.slice(0, index + 1).flat()),
);

const DEVICE_MODULES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  'react-native-bootsplash',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
];

const BARREL_MODULES = ['date-fns', 'date-fns/locale', 'lucide-react-native'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['.data/', 'build/', 'playwright-report/', 'src/api/generated/', 'test-results/'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['index.js'], globals: { BUILD_CONFIG: 'readonly' } },
    { files: ['./*.config.js', 'buildConfig.js'], env: { node: true } },
    // Playwright requires a destructuring pattern in every fixture, and its `use` is not React's.
    {
      files: ['e2e/**'],
      rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
    { files: ['jest.setup.js', 'test/**'], env: { jest: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              ...forbidImports(['components'], ['navigation', 'screens', 'hooks', 'store', 'api']),
              { target: ['./App.tsx', './src'], from: ['./dev', './test', './e2e'] },
              {
                target: ['./App.tsx', './src/!(services)/**', './src/services/!(native)'],
                from: './src/services/native',
              },
            ],
          },
        ],
        'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              ...DEVICE_MODULES.map(name => ({
                name,
                message: 'Only src/services/native/ imports device modules.',
              })),
              ...BARREL_MODULES.map(name => ({
                name,
                allowTypeImports: true,
                message: 'Import the single module: Metro bundles the whole barrel.',
              })),
            ],
          },
        ],
      },
    },
  ],
};
