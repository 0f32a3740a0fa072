// Compiles both release bundles to Hermes bytecode, and checks their size and their sources.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.data/bundles';
const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', 'test', 'node_modules/react-native-web'];

const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const SAMPLE_RELEASE_SETTINGS = {
  RELEASE_API_URL: 'https://api.example.com',
  OPERATOR_NAME: 'Example GmbH',
  OPERATOR_ADDRESS: 'Example Street 1',
  SUPPORT_EMAIL: 'support@example.com',
};

/** Uses the options of the Gradle and Xcode builds, which leave minification to Hermes. */
function buildBundle(platform: string) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  };
  execFileSync(
    'react-native',
    ['bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`)],
    { env: { ...process.env, ...SAMPLE_RELEASE_SETTINGS }, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(HERMES_COMPILER, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { sources, byteCount: statSync(bytecodePath).size };
}

function isForbiddenSource(source: string): boolean {
  const relativePath = path.relative('.', source);
  return FORBIDDEN_DIRECTORIES.some(directory => relativePath.startsWith(`${directory}/`));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const { sources, byteCount } = buildBundle(platform);
  console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes of bytecode`);

  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bundle is not under ${MAX_BYTECODE_BYTES} bytes`);
  }
  const forbiddenSources = sources.filter(isForbiddenSource);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
}
