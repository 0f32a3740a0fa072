import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawTowers } from '../parts/city';
import { drawPendantLamp, drawPlant, drawWall, drawWorktop } from '../parts/room';
import { drawSky } from '../parts/sky';
import {
  drawAt,
  drawDisc,
  drawGrid,
  drawMirrored,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

const DESK_Y = 700;

function drawChart({ random, tones, accent, highlight }: Canvas): Shape {
  const heights = Array.from(
    { length: 7 },
    (_, index) => 26 + index * 15 + random.getBetween(-12, 16),
  );
  const trend = heights.map((height, index) => `${137 + index * 36} ${186 - height}`).join('L');
  return [
    drawDisc([58, 78, 34], highlight),
    drawPath('M58 78V44A34 34 0 1 1 30 97Z', accent),
    drawDisc([58, 78, 18], WHITE),
    drawSeries(4, index =>
      drawRect([24, 134 + index * 20, random.getBetween(40, 72), 8, 4], tones[0]),
    ),
    heights.map((height, index) =>
      drawRect([125 + index * 36, 206 - height, 24, height, 5], tones[index === 6 ? 2 : 0]),
    ),
    drawStroke(`M${trend}`, accent, 5),
  ];
}

function drawBoard({ random, tones, accent, highlight }: Canvas): Shape {
  return drawGrid(3, 3, (column, row) =>
    column > 0 && row === 2 && random.getChance(0.5)
      ? []
      : drawAt(
          [20 + column * 118, 38 + row * 60],
          [
            drawRect([0, 0, 108, 52, 7], tones[0], 0.35),
            drawDisc([20, 20, 10], random.pickItem([accent, highlight, tones[2]])),
            drawRect([38, 16, random.getBetween(30, 58), 8, 4], tones[2]),
            drawRect([10, 37, random.getBetween(50, 86), 6, 3], tones[0]),
          ],
        ),
  );
}

function drawMonitor(canvas: Canvas): Shape {
  const { random, tones, accent, highlight } = canvas;
  return [
    drawPath('M-26-60H26L34-10H70V0H-70V-10H-34Z', tones[3]),
    drawRect([-204, -300, 408, 250, 16], tones[4]),
    drawAt(
      [-192, -288],
      [
        drawRect([0, 0, 384, 226, 7], WHITE),
        [accent, highlight, tones[1]].map((color, index) =>
          drawDisc([18 + index * 16, 17, 5], color),
        ),
        random.pickItem([drawChart, drawChart, drawBoard])(canvas),
      ],
    ),
  ];
}

function drawMug({ highlight }: Canvas): Shape {
  return [
    drawStroke('M24-44a15 15 0 0 1 0 30', highlight, 8),
    drawRect([-26, -58, 52, 58, 9], highlight),
    drawStroke('M-8-72q-9-12 0-24t0-24M10-72q-9-12 0-24', WHITE, 4, 0.7),
  ];
}

export const drawStudio: Scene = canvas => {
  const { random, tones, accent, sun } = canvas;
  const view = [
    drawSky(canvas, random.getBetween(720, 800), 350, 70),
    drawTowers(canvas, { baseY: 680, maxHeight: 400, fill: FILLS.haze[0], isLit: false }),
    drawTowers(canvas, { baseY: 680, maxHeight: 300, fill: tones[1], isLit: true }),
  ];
  // Mirroring the monitor back keeps its chart rising.
  const monitor = canvas.isMirrored ? drawMirrored(drawMonitor(canvas)) : drawMonitor(canvas);
  return [
    drawWall(canvas, 'M70 140H930V650H70Z', 'M356 140V650M644 140V650', view),
    drawAt([210, 270], drawPendantLamp(canvas)),
    drawAt([500, DESK_Y, 1.08], monitor),
    drawAt([880, DESK_Y, 1.1], drawPlant(canvas)),
    [accent, sun, tones[4]].map((color, index) =>
      drawRect([80 + random.getBetween(0, 20), DESK_Y - 24 - index * 24, 150, 24, 5], color),
    ),
    drawAt([160, DESK_Y - 72], drawMug(canvas)),
    drawWorktop(canvas, DESK_Y),
  ];
};
