import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawStars } from '../parts/sky';
import {
  drawAt,
  drawClipped,
  drawDisc,
  drawGrid,
  drawPath,
  drawRect,
  drawRotated,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

function drawSatellite({ tones, highlight, sky, accent }: Canvas): Shape {
  return [
    drawStroke('M-80 0H80', WHITE, 7),
    [-262, 72].map(x =>
      drawAt(
        [x, -44],
        [
          drawRect([0, 0, 190, 88, 5], WHITE),
          drawGrid(5, 2, (column, row) =>
            drawRect(
              [4 + column * 37, 4 + row * 41, 34, 39, 2],
              (column + row) % 3 === 0 ? sky[1] : tones[2],
            ),
          ),
        ],
      ),
    ),
    drawStroke('M0-70V-116', WHITE, 4),
    drawDisc([0, -120, 8], accent),
    drawRect([-30, -78, 60, 26, 6], WHITE),
    drawRect([-46, -58, 92, 116, 12], highlight),
    drawRect([16, -58, 30, 116, 12], tones[4], 0.14),
    drawRect([-46, 18, 92, 14], accent),
    drawDisc([-4, -18, 18], WHITE),
    drawDisc([-4, -18, 12], tones[3]),
    drawPath('M-52 104A54 54 0 0 1 52 104Z', WHITE),
    drawSeries(3, index => {
      const reach = 30 + index * 22;
      return drawStroke(
        `M${-reach} ${126 + index * 22}q${reach} ${reach * 0.7} ${2 * reach} 0`,
        WHITE,
        5,
        0.7 - index * 0.2,
      );
    }),
  ];
}

function drawPlanet({ random, tones, sky, sun }: Canvas): Shape {
  const globe = drawDisc([300, 1340, 720], tones[1]);
  const drawPatch = (color: string, opacity: number, height: number) =>
    drawRect(
      [
        random.getBetween(-100, 850),
        random.getBetween(630, 980),
        random.getBetween(110, 300),
        height,
        height / 2,
      ],
      color,
      opacity,
    );
  return [
    drawSeries(4, index =>
      drawDisc([300, 1340, 734 + index * index * 14], sky[2], 0.3 - index * 0.07),
    ),
    globe,
    drawClipped('planet', globe, [
      drawSeries(22, () => drawPatch(tones[0], 1, 54)),
      drawSeries(14, () => drawPatch(sun, 0.75, 16)),
      drawDisc([180, 1500, 720], tones[4], 0.25),
      drawDisc([120, 1610, 720], tones[4], 0.25),
    ]),
  ];
}

export const drawOrbit: Scene = canvas => {
  const { random, tones, sky, sun } = canvas;
  return [
    drawRect([0, 0, 1000, 1000], tones[4]),
    drawSeries(5, index => drawDisc([300, 1340, 1240 - index * 95], sky[0], 0.16)),
    drawStars(canvas, 130, 900),
    drawAt(
      [random.getBetween(130, 220), random.getBetween(300, 400)],
      [
        drawDisc([0, 0, 150], FILLS.glow, 0.6),
        drawDisc([0, 0, 52], sun),
        [
          drawDisc([-16, -14, 12], tones[0], 0.5),
          drawDisc([18, 16, 8], tones[0], 0.5),
          drawDisc([-10, 26, 5], tones[0], 0.5),
        ],
      ],
    ),
    drawPlanet(canvas),
    drawAt(
      [random.getBetween(560, 640), 440, 1.1],
      drawRotated(random.getBetween(12, 30), drawSatellite(canvas)),
    ),
  ];
};
