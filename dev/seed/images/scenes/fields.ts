import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { createRidge, drawGrove, drawPoplar, drawRidge, type Ridge } from '../parts/land';
import { drawSky } from '../parts/sky';
import {
  drawAt,
  drawClipped,
  drawDisc,
  drawPath,
  drawRotated,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

function drawFarm({ accent, tones, sun }: Canvas): Shape {
  return [
    drawPath('M84 20V-150a32 32 0 0 1 64 0V20Z', sun),
    drawPath('M124 20V-181a32 32 0 0 1 24 31V20Z', tones[2], 0.22),
    drawStroke('M86-146H146M86-104H146M86-62H146', tones[2], 3, 0.4),
    drawPath('M-84 20V-78L-56-128L0-156L56-128L84-78V20Z', accent),
    drawStroke('M-92-70L-58-130L0-160L58-130L92-70', tones[4], 11),
    drawStroke('M-34 10V-62H34V10ZM-34-62L34 10M34-62L-34 10', WHITE, 5),
    drawDisc([0, -106, 13], WHITE),
  ];
}

function drawWheatStalk(color: string): Shape {
  return [
    drawStroke('M0 0V-210', color, 4),
    drawSeries(5, index =>
      [-34, 34].map(degrees =>
        drawAt([0, -130 - index * 19], drawRotated(degrees, drawDisc([0, -16, 7, 16], color))),
      ),
    ),
    drawDisc([0, -234, 7, 17], color),
  ];
}

/** Rows of crops that converge on (`vanishingX`, 470). */
function drawFurrows(vanishingX: number, color: string): Shape {
  return drawSeries(30, index =>
    drawPath(`M${vanishingX} 470L${index * 220 - 2700} 1000h110Z`, color),
  );
}

export const drawFields: Scene = canvas => {
  const { random, tones, highlight } = canvas;
  const far = createRidge(canvas, 540, 22);
  const middle = createRidge(canvas, 600, 10);
  const near = createRidge(canvas, 720, 34);
  const farmX = random.getBetween(560, 680);
  const drawField = (id: string, ridge: Ridge, color: string, furrows: Shape) => [
    drawRidge(ridge, color),
    drawClipped(id, drawRidge(ridge, color), furrows),
  ];
  return [
    drawSky(canvas, random.getBetween(220, 320), 470, 96),
    drawRidge(far, FILLS.haze[0]),
    drawGrove(canvas, middle, drawPoplar(tones[3]), {
      from: farmX + 170,
      to: 1000,
      count: 4,
      scale: 1.5,
    }),
    drawGrove(canvas, middle, drawPoplar(tones[2]), {
      from: 20,
      to: farmX - 110,
      count: 9,
      scale: 0.7,
    }),
    drawAt([farmX, middle(farmX) - 4, 1.1], drawFarm(canvas)),
    drawField('middle', middle, highlight, drawFurrows(farmX, tones[1])),
    drawField('near', near, tones[2], drawFurrows(240, tones[3])),
    [30, 90, 150, 210, 830, 900, 965].map(x =>
      drawAt(
        [x, 1020, random.getBetween(0.9, 1.35)],
        drawRotated(random.getBetween(-10, 10), drawWheatStalk(highlight)),
      ),
    ),
  ];
};
