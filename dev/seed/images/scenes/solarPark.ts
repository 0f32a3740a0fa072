import type { Canvas, Scene } from '../canvas';
import { WHITE } from '../palettes';
import { createRidge, drawGrove, drawMountainRange, drawPoplar, drawRidge } from '../parts/land';
import { drawSky } from '../parts/sky';
import {
  drawAt,
  drawElement,
  drawGrid,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

const CELL_COLOR = '#3468C8';
const BACKING_COLOR = '#16255A';

function drawPanel({ tones }: Canvas): Shape {
  return [
    drawPath('M0 22H220L250 40H24Z', tones[4], 0.25),
    drawStroke('M44 0V26M176-10V26', tones[4], 7),
    drawElement('g', { transform: 'skewX(-22)' }, [
      drawRect([0, -104, 204, 108, 5], WHITE),
      drawRect([4, -100, 196, 100, 3], BACKING_COLOR),
      drawGrid(6, 3, (column, row) =>
        drawRect([7 + column * 32, -97 + row * 32, 30, 30, 2], CELL_COLOR, 0.95 - row * 0.2),
      ),
      drawPath('M70-100H126L66 0H10ZM140-100H156L96 0H80Z', WHITE, 0.16),
    ]),
  ];
}

function drawPanelRow(canvas: Canvas, y: number, scale: number): Shape {
  const pitch = 226 * scale;
  const startX = -canvas.random.getBetween(40, pitch);
  return drawSeries(Math.ceil(1000 / pitch) + 1, index =>
    drawAt([startX + index * pitch, y, scale], drawPanel(canvas)),
  );
}

export const drawSolarPark: Scene = canvas => {
  const { random, tones } = canvas;
  const ridge = createRidge(canvas, 555, 12);
  return [
    drawSky(canvas, random.getBetween(400, 680), 390, 104),
    drawMountainRange(canvas, 420, 0.5),
    drawGrove(canvas, ridge, drawPoplar(tones[2]), { from: 40, to: 260, count: 7, scale: 0.6 }),
    drawRidge(ridge, tones[1]),
    drawPanelRow(canvas, 604, 0.36),
    drawRect([0, 650, 1000, 350], tones[2]),
    drawPanelRow(canvas, 694, 0.66),
    drawRect([0, 790, 1000, 210], tones[3]),
    drawPanelRow(canvas, 866, 1.2),
  ];
};
