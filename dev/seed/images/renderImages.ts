import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { drawDocument } from './canvas';
import { WHITE, type PaletteName } from './palettes';
import { SCENES, type SceneName } from './scenes';

export type PhotoSpec = { scene: SceneName; palette: PaletteName; seed: number };

/** `icon` is the name of a Lucide icon, and `color` is the background. */
export type LogoSpec = { icon: string; color: string };

const PHOTO_EDGE_PIXELS = 1080;
const LOGO_EDGE_PIXELS = 256;
const GLYPH_EDGE_PIXELS = 140;

/** Returns a square JPEG. */
export function renderPhoto({ scene, palette, seed }: PhotoSpec): Promise<Buffer> {
  const svg = drawDocument(SCENES[scene], palette, seed, PHOTO_EDGE_PIXELS);
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** Returns a square PNG. */
export async function renderLogo({ icon, color }: LogoSpec): Promise<Buffer> {
  const svg = await readFile(require.resolve(`lucide-static/icons/${icon}.svg`), 'utf8');
  const padding = (LOGO_EDGE_PIXELS - GLYPH_EDGE_PIXELS) / 2;
  return sharp(Buffer.from(svg.replaceAll('currentColor', WHITE)))
    .resize(GLYPH_EDGE_PIXELS)
    .flatten({ background: color })
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background: color })
    .png()
    .toBuffer();
}
