import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { createViteConfig } from '../../dev/preview/viteConfig';
import { buildApiServer } from '../../dev/stack/apiServer';
import { checkPrerequisites } from '../../dev/stack/prerequisites';

/** Builds the server and the preview. Workers inherit PREVIEW_BUILD_DIRECTORY. */
export default async function setUpRun() {
  await checkPrerequisites();
  buildApiServer();

  const outDir = await mkdtemp(path.join(tmpdir(), 'roundmate-preview-'));
  const config = createViteConfig('production');
  await build({ ...config, build: { ...config.build, outDir, emptyOutDir: true } });
  process.env.PREVIEW_BUILD_DIRECTORY = outDir;

  return () => rm(outDir, { recursive: true });
}
