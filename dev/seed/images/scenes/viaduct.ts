import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import {
  createRidge,
  drawForeground,
  drawGrove,
  drawMountainRange,
  drawPeak,
  drawPine,
  drawRidge,
} from '../parts/land';
import { drawSky } from '../parts/sky';
import { drawAt, drawPath, drawRect, drawSeries, drawStroke, type Shape } from '../svg';

const TRACK_Y = 560;
const ARCH_PITCH = 170;

function drawTrain({ accent, tones }: Canvas): Shape {
  return [
    drawStroke('M-90-62l20-20l-16-12M-104-94h36', tones[4], 3),
    drawSeries(4, index =>
      drawAt(
        [-216 - index * 216, 0],
        [
          drawRect([0, -64, 212, 56, 9], WHITE),
          drawRect([0, -24, 212, 7], accent),
          drawSeries(6, window => drawRect([14 + window * 32, -52, 24, 19, 5], tones[3])),
          [14, 152].map(x => drawRect([x, -9, 46, 9, 4], tones[4])),
        ],
      ),
    ),
    drawPath('M0-64H84Q150-62 196-24Q208-8 184-8H0Z', WHITE),
    drawPath('M0-24H196L199-17H0Z', accent),
    drawPath('M96-54Q134-52 160-34H96Z', tones[3]),
    drawSeries(2, index => drawRect([14 + index * 32, -52, 24, 19, 5], tones[3])),
    drawRect([20, -9, 140, 9, 4], tones[4]),
  ];
}

function drawArch({ tones }: Canvas): Shape {
  return [
    drawPath(`M0 0H${ARCH_PITCH + 1}V440H152V110A67 67 0 0 0 18 110V440H0Z`, tones[3]),
    drawStroke('M152 440V110A67 67 0 0 0 18 110', tones[2], 6),
    drawRect([-24, 112, 48, 9], tones[2]),
  ];
}

export const drawViaduct: Scene = canvas => {
  const { random, tones } = canvas;
  const valley = createRidge(canvas, 730, 26);
  const startX = random.getBetween(-ARCH_PITCH, 0);
  return [
    drawSky(canvas, random.getBetween(700, 820), 370, 84),
    drawMountainRange(canvas, 400, 0.8),
    drawAt([random.getBetween(240, 360), 290, 1.05], drawPeak(canvas, FILLS.haze[1])),
    drawGrove(canvas, valley, drawPine(tones[1]), { from: 0, to: 1000, count: 28, scale: 0.6 }),
    drawRidge(valley, FILLS.haze[1]),
    drawSeries(7, index => drawAt([startX + index * ARCH_PITCH, TRACK_Y], drawArch(canvas))),
    drawRect([0, TRACK_Y, 1000, 12], tones[4]),
    drawAt([random.getBetween(560, 680), TRACK_Y], drawTrain(canvas)),
    drawForeground(canvas, drawPine),
  ];
};
