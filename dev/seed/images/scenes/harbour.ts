import type { Canvas, Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawTowers } from '../parts/city';
import { drawSky } from '../parts/sky';
import { drawSailboat, drawWater } from '../parts/water';
import {
  drawAt,
  drawDisc,
  drawElement,
  drawGrid,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

function drawContainerStack(
  { random, accent, highlight, tones, sun }: Canvas,
  height: number,
): Shape {
  return drawSeries(height, row =>
    drawAt(
      [0, -30 - row * 31],
      [
        drawRect(
          [0, 0, 66, 29, 2],
          random.pickItem([accent, accent, highlight, tones[1], sun, tones[2]]),
        ),
        drawStroke('M11 6V23M22 6V23M33 6V23M44 6V23M55 6V23', tones[4], 2, 0.2),
      ],
    ),
  );
}

function drawShip(canvas: Canvas): Shape {
  const { random, tones, accent } = canvas;
  return [
    drawRect([44, -236, 28, 50], accent),
    drawRect([26, -190, 84, 130], WHITE),
    drawRect([18, -204, 108, 24, 4], WHITE),
    drawRect([26, -197, 92, 9, 2], tones[3]),
    drawGrid(4, 4, (column, row) =>
      drawRect([36 + column * 18, -166 + row * 24, 10, 10, 2], tones[2]),
    ),
    drawSeries(7, index =>
      drawAt(
        [126 + index * 69, -62],
        drawContainerStack(canvas, Math.round(random.getBetween(1.6, 4.4))),
      ),
    ),
    drawPath('M0-62H600L620-84H700L640 0H24Z', tones[4]),
    drawPath('M18-16H651L640 0H24Z', accent),
    drawSeries(3, index => drawDisc([612 + index * 18, -58, 4], WHITE, 0.8)),
  ];
}

function drawCrane(color: string): Shape {
  return [
    drawStroke('M-44 0V-230M44 0V-230M-44-90H44M-170-230H110M-20-230L10-320L44-230', color, 11),
    drawStroke(
      'M-44-90L44-160L-44-230M10-320L-160-232M10-320L104-232M-130-230V-170M-104-230V-170',
      color,
      4,
    ),
    drawRect([-144, -172, 54, 24, 2], color),
    drawRect([56, -258, 48, 28, 3], color),
  ];
}

export const drawHarbour: Scene = canvas => {
  const { random, tones } = canvas;
  const sunX = random.getBetween(180, 420);
  const ship = drawAt([random.getBetween(100, 180), 690], drawShip(canvas));
  return [
    drawSky(canvas, sunX, 430, 96),
    drawTowers(canvas, { baseY: 630, maxHeight: 140, fill: tones[0], isLit: false }),
    drawAt([620, 626, 1], drawCrane(tones[1])),
    drawAt([900, 626, 1.15], drawCrane(tones[2])),
    drawWater(canvas, 630, sunX),
    drawRect([0, 620, 1000, 14], tones[2]),
    drawElement('g', { transform: 'matrix(1 0 0 -0.6 0 1104)', opacity: 0.26 }, ship),
    ship,
    drawAt([random.getBetween(720, 860), 850, 0.7], drawSailboat(canvas)),
  ];
};
