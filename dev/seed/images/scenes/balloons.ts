import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import {
  createRidge,
  drawForeground,
  drawGrove,
  drawMountainRange,
  drawPoplar,
  drawRidge,
} from '../parts/land';
import { drawSky } from '../parts/sky';
import { drawAt, drawPath, drawRect, drawStroke, type Shape } from '../svg';

/** A balloon of radius 100 around the origin. */
function drawBalloon({ tones }: Canvas, color: string, stripeColor: string): Shape {
  const drawGore = (width: number, fill: string) =>
    drawPath(
      `M0-100C${width * 0.6} -100 ${width} -58 ${width} -6C${width} 48 ${width * 0.44} 84 ${width * 0.22} 122H${-width * 0.22}C${-width * 0.44} 84 ${-width} 48 ${-width} -6C${-width} -58 ${-width * 0.6} -100 0-100Z`,
      fill,
    );
  return [
    drawStroke('M-19 122L-13 154M19 122L13 154', tones[4], 2),
    drawGore(100, color),
    drawGore(78, stripeColor),
    drawGore(50, color),
    drawGore(18, stripeColor),
    drawPath('M0-100C60-100 100-58 100-6C100 48 44 84 22 122H8C70 40 96-60 0-100Z', tones[4], 0.14),
    drawRect([-23, 118, 46, 9, 3], tones[3]),
    drawRect([-16, 152, 32, 24, 5], tones[4]),
  ];
}

export const drawBalloons: Scene = canvas => {
  const { random, tones, accent, highlight } = canvas;
  const near = createRidge(canvas, 790, 30);
  return [
    drawSky(canvas, random.getBetween(220, 340), 590, 100),
    drawMountainRange(canvas, 570, 0.55),
    drawRidge(createRidge(canvas, 710, 28), FILLS.haze[1]),
    drawGrove(canvas, near, drawPoplar(tones[3]), { from: 520, to: 800, count: 7, scale: 0.7 }),
    drawRidge(near, FILLS.haze[3]),
    drawAt([400, random.getBetween(230, 290), 0.3], drawBalloon(canvas, highlight, accent)),
    drawAt([880, random.getBetween(400, 520), 0.5], drawBalloon(canvas, tones[2], WHITE)),
    drawAt([170, random.getBetween(370, 440), 0.72], drawBalloon(canvas, highlight, WHITE)),
    drawAt([random.getBetween(560, 630), 430, 1.45], drawBalloon(canvas, accent, WHITE)),
    drawForeground(canvas, drawPoplar),
  ];
};
