import { FILLS, type Canvas } from '../canvas';
import { WHITE } from '../palettes';
import {
  drawAt,
  drawClipped,
  drawDisc,
  drawGrid,
  drawPath,
  drawRect,
  drawRotated,
  drawStroke,
  type Shape,
} from '../svg';

/** A wall whose window, cut to `outline`, shows `view`. `mullions` is the path data of its bars. */
export function drawWall({ tones }: Canvas, outline: string, mullions: string, view: Shape): Shape {
  return [
    drawRect([0, 0, 1000, 1000], FILLS.haze[3]),
    drawClipped('window', drawPath(outline, WHITE), [view, drawStroke(mullions, tones[3], 8)]),
    drawStroke(outline, tones[4], 14),
  ];
}

/** A work surface across the canvas, with its top at `topY` and drawers below. */
export function drawWorktop({ tones, sun }: Canvas, topY: number): Shape {
  return [
    drawRect([0, topY, 1000, 1000 - topY], tones[4]),
    drawRect([0, topY, 1000, 26], sun),
    drawRect([0, topY + 18, 1000, 8], tones[1], 0.5),
    drawGrid(4, 2, (column, row) =>
      drawAt(
        [22 + column * 243, topY + 50 + row * 116],
        [drawRect([0, 0, 227, 100, 10], tones[3]), drawRect([83, 22, 60, 8, 4], tones[1])],
      ),
    ),
  ];
}

/** A potted plant of height 230 that stands on the origin. */
export function drawPlant({ random, tones, accent }: Canvas): Shape {
  return [
    [-52, 50, -27, 26, 0].map((degrees, index) =>
      drawAt(
        [0, -56, random.getBetween(0.8, 1.05)],
        drawRotated(degrees, [
          drawPath(
            'M0 0C-40-70-26-130 0-172C26-130 40-70 0 0Z',
            index < 2 || index === 4 ? tones[1] : tones[0],
          ),
          drawStroke('M0 0V-136', tones[3], 3, 0.5),
        ]),
      ),
    ),
    drawPath('M-42-68H42L33-8Q32 0 24 0H-24Q-32 0-33-8Z', accent),
    drawRect([-47, -76, 94, 16, 5], accent),
    drawRect([-47, -76, 94, 16, 5], WHITE, 0.2),
  ];
}

/** A lamp that hangs from the ceiling, with its bulb at the origin. */
export function drawPendantLamp({ tones, highlight, sun }: Canvas): Shape {
  return [
    drawPath('M-44 0H44L150 380H-150Z', FILLS.beam, 0.5),
    drawRect([-2, -500, 4, 460], tones[4]),
    drawDisc([0, 0, 15], sun),
    drawPath('M-50 0A50 46 0 0 1 50 0Z', highlight),
  ];
}
