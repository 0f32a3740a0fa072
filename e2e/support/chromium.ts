import { existsSync } from 'node:fs';
import path from 'node:path';
import { settings } from '../../dev/stack/settings';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a browser on PATH. With `undefined`, Playwright uses its own build. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = COMMAND_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  return settings.chromiumPath || candidates.find(existsSync);
}
