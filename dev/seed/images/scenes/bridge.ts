import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawTowers } from '../parts/city';
import { createRidge, drawRidge } from '../parts/land';
import { drawSky } from '../parts/sky';
import { drawSailboat, drawWater } from '../parts/water';
import { drawAt, drawDisc, drawPath, drawRect, drawSeries, drawStroke, type Shape } from '../svg';

const DECK_Y = 620;

function drawPylon({ accent, tones }: Canvas): Shape {
  return [
    drawSeries(7, index => {
      const reach = 50 + index * 32;
      return drawStroke(`M${-reach} 0L0 ${-170 - index * 18}L${reach} 0`, WHITE, 2.5, 0.85);
    }),
    drawPath('M-7-310H7L18 120H-18Z', accent),
    drawPath('M1-310H7L18 120H3Z', tones[4], 0.2),
    drawRect([-36, 108, 72, 22, 4], tones[4]),
  ];
}

function drawWheels({ tones, sun }: Canvas, positions: number[]): Shape {
  return positions.map(x => [drawDisc([x, -9, 9], tones[4]), drawDisc([x, -9, 3.5], sun)]);
}

function drawTruck(canvas: Canvas): Shape {
  const { tones, highlight, accent } = canvas;
  return [
    drawRect([0, -66, 124, 54, 4], WHITE),
    drawPath('M0-30L124-48V-36L0-18Z', accent),
    drawPath('M128-56H152Q162-54 166-32V-12H128Z', highlight),
    drawPath('M140-50H151Q157-48 160-34H140Z', tones[3]),
    drawWheels(canvas, [20, 42, 110, 150]),
  ];
}

function drawCar(canvas: Canvas, color: string): Shape {
  return [
    drawPath('M0-9V-22Q12-42 36-42Q54-42 62-28Q80-26 80-9Z', color),
    drawPath('M14-27Q22-37 36-37Q49-37 54-27Z', canvas.tones[3]),
    drawWheels(canvas, [18, 62]),
  ];
}

export const drawBridge: Scene = canvas => {
  const { random, tones, highlight } = canvas;
  const sunX = random.getBetween(460, 540);
  const bridge = [
    [250, 750].map(x => drawAt([x, DECK_Y], drawPylon(canvas))),
    drawAt([random.getBetween(330, 440), DECK_Y, 1.1], drawTruck(canvas)),
    drawAt([random.getBetween(30, 120), DECK_Y], drawCar(canvas, highlight)),
    drawAt([random.getBetween(800, 890), DECK_Y], drawCar(canvas, WHITE)),
    drawRect([0, DECK_Y, 1000, 22], tones[4]),
    drawRect([0, DECK_Y, 1000, 5], tones[2]),
  ];
  return [
    drawSky(canvas, sunX, 450, 100),
    drawTowers(canvas, { baseY: 730, maxHeight: 230, fill: FILLS.haze[0], isLit: false }),
    drawRidge(createRidge(canvas, 696, 14), tones[1]),
    drawWater(canvas, 740, sunX, bridge),
    bridge,
    drawAt([random.getBetween(600, 680), 860, 0.6], drawSailboat(canvas)),
  ];
};
