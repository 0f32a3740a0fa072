import { PALETTES, type Palette, type PaletteName } from './palettes';
import { createRandom, type Random } from './random';
import { drawAt, drawElement, drawMirrored, type Shape } from './svg';

export type Canvas = Palette & { random: Random; isMirrored: boolean };

/**
 * Draws on a square of 1000 units. A banner crop shows only y 330 to 670, so the subject belongs
 * there. The card covers the top corners with badges.
 */
export type Scene = (canvas: Canvas) => Shape;

/** Gradient fills, in the colours of the palette. */
export const FILLS = {
  sky: 'url(#sky)',
  water: 'url(#water)',
  glow: 'url(#glow)',
  beam: 'url(#beam)',
  /** `tones[0]` to `tones[3]`, each turning lighter towards the bottom of the shape. */
  haze: ['url(#haze0)', 'url(#haze1)', 'url(#haze2)', 'url(#haze3)'],
} as const;

const DOWNWARDS = { x1: 0, y1: 0, x2: 0, y2: 1 };

function drawStop(offset: number, color: string, opacity = 1): string {
  return drawElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity });
}

function drawLinearGradient(id: string, stops: Shape): string {
  return drawElement('linearGradient', { id, ...DOWNWARDS }, stops);
}

function drawGradients({ sky, tones, sun }: Palette): Shape {
  const hazeColors = [sky[2], ...tones];
  return [
    drawLinearGradient('sky', [
      drawStop(0.04, sky[0]),
      drawStop(0.4, sky[1]),
      drawStop(0.62, sky[2]),
    ]),
    drawLinearGradient('water', [drawStop(0, sky[2]), drawStop(0.3, sky[1]), drawStop(1, sky[0])]),
    drawLinearGradient('beam', [drawStop(0, sun, 0.55), drawStop(1, sun, 0)]),
    drawElement('radialGradient', { id: 'glow' }, [
      drawStop(0, sun, 0.7),
      drawStop(0.45, sun, 0.2),
      drawStop(1, sun, 0),
    ]),
    tones
      .slice(0, FILLS.haze.length)
      .map((tone, index) =>
        drawLinearGradient(`haze${index}`, [
          drawStop(0.1, tone),
          drawStop(0.8, hazeColors[index] ?? tone),
        ]),
      ),
  ];
}

/** Returns the SVG document of `scene`. An even `seed` mirrors it. */
export function drawDocument(
  scene: Scene,
  paletteName: PaletteName,
  seed: number,
  edgePixels: number,
): string {
  const palette = PALETTES[paletteName];
  const isMirrored = seed % 2 === 0;
  const shape = scene({ ...palette, random: createRandom(seed), isMirrored });
  return drawElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: '0 0 1000 1000',
      width: edgePixels,
      height: edgePixels,
    },
    [
      drawElement('defs', {}, drawGradients(palette)),
      isMirrored ? drawAt([1000, 0], drawMirrored(shape)) : shape,
    ],
  );
}
