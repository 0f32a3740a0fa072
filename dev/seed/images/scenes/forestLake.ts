import { FILLS, type Canvas, type Scene } from '../canvas';
import { drawForeground, drawGrove, drawPeak, drawPine } from '../parts/land';
import { drawSky } from '../parts/sky';
import { drawSailboat, drawWater } from '../parts/water';
import { drawAt, drawPath, drawRect, drawStroke, type Shape } from '../svg';

function drawCabin({ tones, accent, highlight }: Canvas): Shape {
  return [
    drawPath('M0-150L88 0H-88Z', accent),
    drawPath('M0-108L54-14H-54Z', highlight),
    drawStroke('M0-108V-14M-28-60H28', accent, 5),
    drawStroke('M-92 0L0-154L92 0', tones[4], 11),
    drawRect([-210, -2, 320, 9], tones[4]),
  ];
}

export const drawForestLake: Scene = canvas => {
  const { random, tones } = canvas;
  const sunX = random.getBetween(280, 400);
  const getShoreY = () => 626;
  const shore = [
    drawAt([40, 400, 0.8], drawPeak(canvas, FILLS.haze[0])),
    drawAt([random.getBetween(600, 700), 320, 0.9], drawPeak(canvas, FILLS.haze[1])),
    drawGrove(canvas, getShoreY, drawPine(tones[2]), { from: -20, to: 240, count: 11, scale: 0.9 }),
    drawGrove(canvas, getShoreY, drawPine(tones[2]), { from: 500, to: 1020, count: 20, scale: 1 }),
    drawGrove(canvas, getShoreY, drawPine(tones[3]), { from: 760, to: 1020, count: 6, scale: 2.1 }),
    drawAt([690, 622, 0.95], drawCabin(canvas)),
  ];
  return [
    drawSky(canvas, sunX, 500, 80),
    shore,
    drawWater(canvas, 630, sunX, shore),
    drawAt([sunX + 110, 760, 0.72], drawSailboat(canvas)),
    drawForeground(canvas, drawPine),
  ];
};
