import { FILLS, type Canvas } from '../canvas';
import { WHITE } from '../palettes';
import { drawAt, drawPath, drawSeries, type Shape } from '../svg';

/** Returns the y of the ground at `x`. */
export type Ridge = (x: number) => number;

export function createRidge({ random }: Canvas, baseY: number, amplitude: number): Ridge {
  const phase = random.getBetween(0, 2 * Math.PI);
  const period = random.getBetween(140, 200);
  return x =>
    baseY + amplitude * (Math.sin(x / period + phase) + 0.3 * Math.sin(x / 83 + 2 * phase));
}

export function getRidgePath(ridge: Ridge): string {
  const points = Array.from({ length: 101 }, (_, index) => `${index * 10} ${ridge(index * 10)}`);
  return `M0 1000L${points.join('L')}L1000 1000Z`;
}

export function drawRidge(ridge: Ridge, fill: string): Shape {
  return drawPath(getRidgePath(ridge), fill);
}

/** A pine of height 100 that stands on the origin. */
export function drawPine(color: string): Shape {
  return [
    drawPath('M0-100L14-68H8L22-40H14L30-10H3V6H-3V-10H-30L-14-40H-22L-8-68H-14Z', color),
    drawPath('M0-100L-14-68H-8L-22-40H-14L-30-10H0Z', WHITE, 0.07),
  ];
}

/** A poplar of height 100 that stands on the origin. */
export function drawPoplar(color: string): Shape {
  return [
    drawPath('M0-100C16-78 26-22 2-12V6H-2V-12C-26-22-16-78 0-100Z', color),
    drawPath('M0-100C-16-78-26-22 0-12Z', WHITE, 0.1),
  ];
}

type Grove = { from: number; to: number; count: number; scale: number };

/** Spreads copies of `tree` along `ridge`. */
export function drawGrove(
  { random }: Canvas,
  ridge: Ridge,
  tree: Shape,
  { from, to, count, scale }: Grove,
): Shape {
  return drawSeries(count, index => {
    const x = from + ((to - from) * (index + random.getBetween(0.2, 0.8))) / count;
    return drawAt([x, ridge(x), scale * random.getBetween(0.7, 1.15)], tree);
  });
}

/** The nearest hill, with trees that frame the image on both sides. */
export function drawForeground(canvas: Canvas, drawTree: (color: string) => Shape): Shape {
  const color = canvas.tones[4];
  const ridge = createRidge(canvas, 880, 22);
  return [
    drawGrove(canvas, ridge, drawTree(color), { from: -10, to: 190, count: 3, scale: 1.9 }),
    drawGrove(canvas, ridge, drawTree(color), { from: 870, to: 1010, count: 2, scale: 1.5 }),
    drawRidge(ridge, color),
  ];
}

/** A mountain of height 400 with its summit at the origin. */
export function drawPeak({ tones }: Canvas, fill: string): Shape {
  return [
    drawPath(
      'M0 0L70 78L104 66L210 200L250 196L470 460H-470L-236 196L-190 204L-96 84L-66 86Z',
      fill,
    ),
    drawPath(
      'M0 0L70 78L104 66L160 137L112 118L84 156L44 116L8 168L-30 120L-74 150L-90 122L-140 140L-96 84L-66 86Z',
      WHITE,
      0.92,
    ),
    drawPath(
      'M0 0L70 78L104 66L210 200L250 196L470 460H110L20 290L58 226L-8 130L16 76Z',
      tones[3],
      0.24,
    ),
  ];
}

export function drawMountainRange(canvas: Canvas, summitY: number, scale: number): Shape {
  const { random } = canvas;
  return drawSeries(4, index =>
    drawAt(
      [index * 300 + random.getBetween(0, 100), summitY + random.getBetween(0, 60), scale],
      drawPeak(canvas, FILLS.haze[0]),
    ),
  );
}
