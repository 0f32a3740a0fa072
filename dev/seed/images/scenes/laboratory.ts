import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { createRidge, drawMountainRange, drawRidge } from '../parts/land';
import { drawPendantLamp, drawWall, drawWorktop } from '../parts/room';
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

const BENCH_Y = 700;

function drawMicroscope({ tones, accent }: Canvas): Shape {
  return [
    drawStroke('M0-206A92 92 0 0 1 10-30', tones[4], 34),
    drawRect([-96, -28, 192, 28, 10], WHITE),
    drawRect([-100, -98, 150, 14, 5], tones[4]),
    drawRect([-84, -105, 50, 7, 2], accent),
    drawAt(
      [-26, -206],
      drawRotated(20, [
        drawRect([-13, -116, 26, 50, 3], tones[4]),
        drawRect([-21, -124, 42, 14, 5], accent),
        drawRect([-12, 50, 24, 38, 4], tones[4]),
        drawRect([-27, -78, 54, 136, 10], WHITE),
        drawRect([9, -78, 18, 136, 9], tones[1], 0.25),
        drawRect([-27, 26, 54, 12], accent),
      ]),
    ),
    drawDisc([78, -96, 25], WHITE),
    drawDisc([78, -96, 11], accent),
  ];
}

function drawFlask({ random }: Canvas, color: string): Shape {
  const outline = 'M-20-190V-124L-76-22Q-86 0-60 0H60Q86 0 76-22L20-124V-190Z';
  return [
    drawPath(outline, WHITE, 0.35),
    drawPath('M-44-80L-76-22Q-86 0-60 0H60Q86 0 76-22L44-80Z', color),
    drawStroke(`${outline}M-28-190H28`, WHITE, 6),
    drawSeries(7, index =>
      drawDisc(
        [random.getBetween(-14, 14), -24 - index * 38, random.getBetween(4, 9)],
        WHITE,
        0.75,
      ),
    ),
  ];
}

function drawTestTubes({ random, accent, highlight, tones }: Canvas): Shape {
  return [
    [accent, highlight, tones[0], accent].map((color, index) => {
      const level = random.getBetween(60, 110);
      return [
        drawRect([index * 38, -150, 24, 140, 12], WHITE, 0.55),
        drawRect([index * 38 + 3, -13 - level, 18, level, 9], color),
      ];
    }),
    drawStroke('M-12-4V-100H150V-4Z', WHITE, 8),
  ];
}

function drawHelix({ accent, highlight }: Canvas): Shape {
  return drawSeries(15, index => {
    const offset = 52 * Math.sin(index * 0.5);
    const depth = 3 * Math.cos(index * 0.5);
    const y = index * 25;
    return [
      drawStroke(`M${-offset} ${y}H${offset}`, WHITE, 4, 0.6),
      drawDisc([offset, y, 10 + depth], accent),
      drawDisc([-offset, y, 10 - depth], highlight),
    ];
  });
}

export const drawLaboratory: Scene = canvas => {
  const { random, accent, highlight } = canvas;
  const view = [
    drawSky(canvas, random.getBetween(380, 620), 420, 80),
    drawMountainRange(canvas, 510, 0.5),
    drawRidge(createRidge(canvas, 640, 16), FILLS.haze[1]),
  ];
  return [
    drawWall(canvas, 'M230 720V440A270 270 0 0 1 770 440V720Z', '', view),
    drawAt([random.getBetween(100, 120), 190], drawRotated(-6, drawHelix(canvas))),
    drawAt([880, 280], drawPendantLamp(canvas)),
    drawAt([530, BENCH_Y, 1.1], drawMicroscope(canvas)),
    drawAt([290, BENCH_Y - 3, 1.05], drawFlask(canvas, accent)),
    drawAt([120, BENCH_Y - 3, 0.6], drawFlask(canvas, highlight)),
    drawAt([770, BENCH_Y, 1.1], drawTestTubes(canvas)),
    drawWorktop(canvas, BENCH_Y),
  ];
};
