import { FILLS, type Canvas } from '../canvas';
import { WHITE } from '../palettes';
import {
  drawClipped,
  drawDisc,
  drawElement,
  drawPath,
  drawRect,
  drawSeries,
  type Shape,
} from '../svg';

/** Draws water below `surfaceY`, with the glitter of the sun and a mirror image of `reflected`. */
export function drawWater(
  { random, sun }: Canvas,
  surfaceY: number,
  sunX: number,
  reflected: Shape = [],
): Shape {
  const area = drawRect([0, surfaceY, 1000, 1000 - surfaceY], FILLS.water);
  return [
    area,
    drawClipped(
      'surface',
      area,
      drawElement(
        'g',
        { transform: `matrix(1 0 0 -0.7 0 ${surfaceY * 1.7})`, opacity: 0.34 },
        reflected,
      ),
    ),
    drawSeries(9, row => {
      const width = random.getBetween(90, 210) - row * 9;
      const x = sunX - width / 2 + random.getBetween(-22, 22);
      return drawRect([x, surfaceY + 12 + row * 24, width, 7, 3.5], sun, 0.8 - row * 0.07);
    }),
    drawSeries(26, () =>
      drawRect(
        [
          random.getBetween(-40, 1000),
          random.getBetween(surfaceY + 16, 980),
          random.getBetween(30, 120),
          4,
          2,
        ],
        WHITE,
        0.2,
      ),
    ),
  ];
}

/** A boat of height 170 that floats on the origin. */
export function drawSailboat({ accent, tones }: Canvas): Shape {
  return [
    drawDisc([0, 6, 84, 6], tones[4], 0.22),
    drawPath('M-4-170Q-22-80-70-28H-4Z', WHITE),
    drawPath('M4-146Q52-92 58-28H4Z', accent),
    drawRect([-2, -174, 4, 156], tones[4]),
    drawPath('M-72-20H76Q62 4 40 4H-54Z', tones[4]),
  ];
}
