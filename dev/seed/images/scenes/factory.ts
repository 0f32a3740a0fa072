import type { Canvas, Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawTowers } from '../parts/city';
import { drawWall } from '../parts/room';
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

const BELT_Y = 700;

function drawJoint({ tones }: Canvas, radius: number): Shape {
  return [
    drawDisc([0, 0, radius], tones[4]),
    drawDisc([0, 0, radius * 0.62], WHITE),
    drawDisc([0, 0, radius * 0.26], tones[2]),
  ];
}

function drawCrate({ highlight, tones }: Canvas): Shape {
  return [
    drawRect([-42, -68, 84, 68, 5], highlight),
    drawRect([-8, -68, 16, 26], WHITE, 0.7),
    drawRect([24, -68, 18, 68, 5], tones[4], 0.12),
    drawRect([-32, -20, 24, 8, 2], tones[3], 0.6),
  ];
}

/** Draws one link of an arm, turned by `degrees`, with `next` attached to its end. */
function drawLink(
  canvas: Canvas,
  color: string,
  length: number,
  degrees: number,
  next: Shape,
): Shape {
  return drawRotated(degrees, [
    drawPath(`M-30 0L-21 ${-length}H21L30 0Z`, color),
    drawStroke(`M-9-52V${48 - length}`, WHITE, 7, 0.4),
    drawAt([0, -length], next),
    drawJoint(canvas, 36),
  ]);
}

function drawRobot(canvas: Canvas, color: string): Shape {
  const { random, tones } = canvas;
  const shoulder = random.getBetween(-22, -6);
  const elbow = random.getBetween(96, 112);
  const gripper = drawRotated(-shoulder - elbow, [
    drawAt([0, 128], drawCrate(canvas)),
    drawStroke('M0 0V40M-40 92L-54 66L-30 40H30L54 66L40 92', tones[4], 13),
    drawJoint(canvas, 26),
  ]);
  return [
    drawPath('M-66 0L-42-84H42L66 0Z', tones[4]),
    drawAt(
      [0, -96],
      drawLink(canvas, color, 200, shoulder, drawLink(canvas, color, 200, elbow, gripper)),
    ),
  ];
}

export const drawFactory: Scene = canvas => {
  const { tones, accent, highlight } = canvas;
  const windows = [40, 360, 680]
    .map(x => `M${x} 620V300A140 140 0 0 1 ${x + 280} 300V620Z`)
    .join('');
  const view = [
    drawSky(canvas, 500, 420, 80),
    drawTowers(canvas, { baseY: 640, maxHeight: 150, fill: tones[0], isLit: false }),
  ];
  return [
    drawWall(canvas, windows, 'M0 300H1000M180 0V620M500 0V620M820 0V620', view),
    drawRect([0, 830, 1000, 170], tones[4]),
    drawAt([190, BELT_Y], drawRobot(canvas, accent)),
    drawAt([660, BELT_Y, 0.95], drawRobot(canvas, WHITE)),
    [50, 350, 510, 820, 960].map(x => drawAt([x, BELT_Y], drawCrate(canvas))),
    drawSeries(4, index => drawRect([110 + index * 250, BELT_Y, 26, 150], tones[3])),
    drawRect([0, BELT_Y, 1000, 56], tones[4]),
    drawSeries(17, index => [
      drawDisc([20 + index * 60, BELT_Y + 28, 17], tones[1]),
      drawDisc([20 + index * 60, BELT_Y + 28, 5], tones[4]),
    ]),
    drawSeries(18, index => drawPath(`M${index * 60} 868h30l-20 22h-30Z`, highlight)),
  ];
};
