import type { Canvas, Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawPerson, drawTowers } from '../parts/city';
import { createRidge, drawRidge } from '../parts/land';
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

function drawFerrisWheel({ random, accent, highlight, tones }: Canvas): Shape {
  const phase = random.getBetween(0, Math.PI / 6);
  const drawRim = (radius: number) =>
    `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return [
    drawStroke(drawRim(210), WHITE, 7),
    drawStroke(drawRim(170) + drawRim(80), WHITE, 3, 0.8),
    drawSeries(12, index => {
      const angle = phase + (index * Math.PI) / 6;
      const x = 210 * Math.cos(angle);
      const y = 210 * Math.sin(angle);
      const color = index % 2 === 0 ? accent : highlight;
      return [
        drawStroke(`M0 0L${x} ${y}`, WHITE, 3, 0.85),
        drawAt(
          [x, y],
          [
            drawRect([-22, 2, 44, 44, 15], color),
            drawRect([-15, 12, 30, 14, 4], tones[3]),
            drawDisc([0, 0, 6], WHITE),
          ],
        ),
      ];
    }),
    drawStroke('M-110 320L0 0L110 320', tones[3], 15),
    drawDisc([0, 0, 26], accent),
    drawDisc([0, 0, 10], WHITE),
  ];
}

function drawTent({ tones, highlight }: Canvas, color: string): Shape {
  return [
    drawRect([-108, -84, 216, 90], WHITE),
    drawSeries(5, index => drawRect([-108 + index * 48, -84, 24, 90], color)),
    drawPath('M0-76Q-8-26-38 6H38Q8-26 0-76Z', highlight),
    drawStroke('M0-180V-222', tones[4], 3),
    drawPath('M1-222L36-211L1-200Z', highlight),
    [124, 76, 26].map((reach, index) =>
      drawPath(
        `M0-186Q${reach * 0.4} -116 ${reach} -82H${-reach}Q${-reach * 0.4} -116 0-186Z`,
        index === 1 ? WHITE : color,
      ),
    ),
    drawRect([-126, -86, 252, 10, 5], tones[3]),
  ];
}

function drawFirework(color: string): Shape {
  return drawSeries(14, index =>
    drawRotated((index * 360) / 14, [
      drawStroke('M0-22V-56', color, 3),
      drawDisc([0, -70, 4], color),
    ]),
  );
}

export const drawFestival: Scene = canvas => {
  const { random, tones, accent, highlight, sun } = canvas;
  return [
    drawSky(canvas, random.getBetween(560, 640), 600, 110),
    drawAt([170, random.getBetween(330, 400), 1.1], drawFirework(sun)),
    drawAt([320, random.getBetween(200, 260), 0.7], drawFirework(highlight)),
    drawTowers(canvas, { baseY: 750, maxHeight: 190, fill: tones[1], isLit: false }),
    drawAt([random.getBetween(620, 680), 440], drawFerrisWheel(canvas)),
    drawAt([220, 745, 1.15], drawTent(canvas, accent)),
    drawAt([920, 745, 0.75], drawTent(canvas, tones[2])),
    drawRect([0, 748, 1000, 252], tones[3]),
    drawSeries(9, index =>
      drawAt(
        [index * 110 + random.getBetween(20, 90), random.getBetween(790, 860), 0.85],
        drawPerson(canvas, random.pickItem([accent, highlight, WHITE, tones[0]])),
      ),
    ),
    drawRidge(createRidge(canvas, 900, 16), tones[4]),
  ];
};
