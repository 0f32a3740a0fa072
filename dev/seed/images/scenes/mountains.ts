import { FILLS, type Canvas, type Scene } from '../canvas';
import {
  createRidge,
  drawForeground,
  drawGrove,
  drawMountainRange,
  drawPeak,
  drawPine,
  drawRidge,
} from '../parts/land';
import { drawCloud, drawSky } from '../parts/sky';
import { drawAt, drawRect, drawSeries, drawStroke, type Shape } from '../svg';

function drawGondola({ accent, tones, sun }: Canvas): Shape {
  return [
    drawStroke('M-12 3L12-3M0 0V34', tones[4], 5),
    drawRect([-36, 32, 72, 66, 16], accent),
    drawSeries(2, index => drawRect([-27 + index * 29, 44, 25, 24, 5], sun)),
    drawRect([-24, 27, 48, 8, 4], tones[4]),
  ];
}

export const drawMountains: Scene = canvas => {
  const { random, tones } = canvas;
  const middle = createRidge(canvas, 700, 30);
  const near = createRidge(canvas, 790, 30);
  const getCableY = (x: number) => 560 - x * 0.24;
  const gondolaX = random.getBetween(720, 820);
  return [
    drawSky(canvas, random.getBetween(160, 240), 400, 76),
    drawMountainRange(canvas, 420, 0.7),
    drawAt([random.getBetween(780, 880), 380, 0.95], drawPeak(canvas, FILLS.haze[1])),
    drawAt(
      [random.getBetween(440, 520), random.getBetween(270, 320), 1.2],
      drawPeak(canvas, FILLS.haze[1]),
    ),
    drawAt([230, 640, 1.3], drawCloud(canvas.sun, 0.5)),
    drawGrove(canvas, middle, drawPine(tones[2]), { from: 0, to: 1000, count: 34, scale: 0.55 }),
    drawRidge(middle, FILLS.haze[2]),
    drawGrove(canvas, near, drawPine(tones[3]), { from: 380, to: 1000, count: 12, scale: 1 }),
    drawRidge(near, tones[3]),
    drawStroke(`M0 ${getCableY(0)}L1000 ${getCableY(1000)}`, tones[4], 3),
    drawAt([gondolaX, getCableY(gondolaX), 1.15], drawGondola(canvas)),
    drawAt([gondolaX - 560, getCableY(gondolaX - 560), 0.75], drawGondola(canvas)),
    drawForeground(canvas, drawPine),
  ];
};
