import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { createRidge, drawForeground, drawMountainRange, drawPine, drawRidge } from '../parts/land';
import { drawSky } from '../parts/sky';
import {
  drawAt,
  drawDisc,
  drawPath,
  drawRect,
  drawRotated,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

function drawRocket({ accent, tones, highlight, sun }: Canvas): Shape {
  return [
    drawDisc([0, 170, 190], FILLS.glow),
    drawPath('M-20 120H20L64 420H-64Z', sun, 0.85),
    drawPath('M-28 112Q-40 180 0 262Q40 180 28 112Z', highlight),
    drawPath('M-14 112Q-20 150 0 200Q20 150 14 112Z', WHITE),
    drawPath('M-44 20Q-98 62-90 136L-36 96H36L90 136Q98 62 44 20Z', accent),
    drawRect([-28, 94, 56, 22, 5], tones[3]),
    drawPath('M0-180C60-116 66-10 38 102H-38C-66-10-60-116 0-180Z', WHITE),
    drawPath('M0-180Q30-148 42-104H-42Q-30-148 0-180Z', accent),
    drawPath('M0-180C60-116 66-10 38 102H18C38-10 36-110 0-180Z', tones[3], 0.14),
    drawDisc([0, -44, 27], tones[1]),
    drawDisc([0, -44, 19], tones[4]),
    drawRect([-5, 44, 10, 88, 5], accent),
  ];
}

function drawSmoke({ random }: Canvas, y: number, color: string): Shape {
  return drawSeries(11, index => {
    const distance = Math.abs(index - 5);
    return drawDisc(
      [
        index * 100,
        y - distance * distance * 4 + random.getBetween(-16, 16),
        random.getBetween(66, 90) + distance * 5,
      ],
      color,
    );
  });
}

export const drawLaunch: Scene = canvas => {
  const { random, tones, sun } = canvas;
  return [
    drawSky(canvas, random.getBetween(160, 240), 480, 70),
    drawMountainRange(canvas, 570, 0.6),
    drawAt(
      [770, 800],
      [
        drawStroke('M0 0V-350H56V0M0-300H-70M0-200H-50M28-350V-410', tones[3], 8),
        drawSeries(7, index => drawStroke(`M0 ${-index * 50}l56-50H0`, tones[3], 4)),
      ],
    ),
    drawSmoke(canvas, 790, tones[0]),
    drawAt(
      [random.getBetween(480, 540), 440],
      drawRotated(random.getBetween(0, 9), drawRocket(canvas)),
    ),
    drawSmoke(canvas, 840, sun),
    drawRidge(createRidge(canvas, 820, 14), tones[3]),
    drawForeground(canvas, drawPine),
  ];
};
