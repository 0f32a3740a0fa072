import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawSky } from '../parts/sky';
import { drawSailboat, drawWater } from '../parts/water';
import {
  drawAt,
  drawClipped,
  drawDisc,
  drawPath,
  drawRect,
  drawRotated,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

function drawTower({ accent, tones, sun, highlight }: Canvas): Shape {
  const body = drawPath('M-26-200H26L44 10H-44Z', WHITE);
  return [
    drawAt(
      [0, -228],
      [90, -90].map(degrees =>
        drawRotated(degrees, drawPath('M-10 0H10L110 720H-110Z', FILLS.beam)),
      ),
    ),
    drawDisc([0, -228, 110], FILLS.glow),
    drawRect([30, -52, 96, 60], sun),
    drawPath('M30-88H112L136-50H30Z', accent),
    drawSeries(2, index => drawRect([60 + index * 32, -36, 16, 20, 2], tones[3])),
    body,
    drawClipped('tower', body, [
      drawSeries(3, index => drawPath(`M-50 ${-158 + index * 72}l100-20v36l-100 20Z`, accent)),
      drawRect([12, -200, 40, 220], tones[4], 0.14),
    ]),
    drawRect([-20, -250, 40, 46], highlight),
    drawDisc([0, -228, 11], WHITE),
    drawStroke('M-20-250V-204M20-250V-204M-36-218H36M-36-218V-202M36-218V-202', tones[4], 3),
    drawRect([-39, -205, 78, 10, 3], tones[4]),
    drawPath('M-30-248L0-280L30-248Z', accent),
  ];
}

export const drawLighthouse: Scene = canvas => {
  const { random, tones } = canvas;
  const sunX = random.getBetween(200, 320);
  const headland = [
    drawAt([random.getBetween(690, 740), 600], drawTower(canvas)),
    drawPath('M470 760L540 690L566 626L640 596H900L1000 570V760Z', tones[2]),
    drawPath('M640 760L668 670L740 640L790 690L860 630L1000 660V760Z', tones[3]),
    drawPath('M540 690L566 626L640 596L612 668L560 760H470Z', WHITE, 0.12),
  ];
  return [
    drawSky(canvas, sunX, 570, 96),
    drawWater(canvas, 620, sunX),
    drawAt([sunX + 150, 664, 0.62], drawSailboat(canvas)),
    headland,
    drawRect([430, 756, 600, 8, 4], WHITE, 0.6),
    drawPath('M560 1000L650 880L740 846L800 790L900 776L1000 720V1000Z', tones[4]),
    drawPath('M0 1000V830L70 812L150 870L210 884L290 1000Z', tones[4]),
  ];
};
