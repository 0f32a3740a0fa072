import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawPerson } from '../parts/city';
import { createRidge, drawForeground, drawGrove, drawPoplar, drawRidge } from '../parts/land';
import { drawSky } from '../parts/sky';
import {
  drawAt,
  drawDisc,
  drawGrid,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
  type Shape,
} from '../svg';

const GROUND_Y = 720;

function drawHall({ tones, sun, accent, highlight }: Canvas): Shape {
  return [
    drawStroke('M0-380V-450', tones[4], 4),
    drawPath('M2-450H52L40-436L52-422H2Z', accent),
    drawPath('M-96-290A96 100 0 0 1 96-290Z', accent),
    drawPath('M0-390A96 100 0 0 1 96-290H46Q46-360 0-390Z', tones[4], 0.16),
    drawRect([-104, -294, 208, 70], sun),
    drawRect([-370, -170, 740, 170], sun),
    drawRect([-370, -170, 740, 170], tones[1], 0.22),
    drawPath('M-384-166L-356-200H356L384-166Z', tones[3]),
    [-346, 206].map(startX =>
      drawGrid(3, 2, (column, row) =>
        drawPath(`M${startX + column * 54} ${-96 + row * 70}v-34a16 16 0 0 1 32 0v34Z`, tones[2]),
      ),
    ),
    drawRect([-170, -190, 340, 190], tones[2]),
    drawPath('M-24-36V-104a24 24 0 0 1 48 0V-36Z', highlight),
    drawSeries(6, index =>
      drawAt(
        [-160 + index * 64, -180],
        [
          drawRect([-13, 0, 26, 146], WHITE),
          drawRect([5, 0, 8, 146], tones[1], 0.25),
          drawRect([-19, 0, 38, 10], WHITE),
        ],
      ),
    ),
    drawPath('M-196-180V-200L0-276L196-200V-180Z', WHITE),
    drawPath('M-136-204L0-256L136-204Z', tones[0]),
    drawDisc([0, -226, 14], WHITE),
    drawSeries(3, index =>
      drawRect(
        [-196 - index * 18, -36 + index * 12, 392 + index * 36, 12],
        index === 1 ? sun : WHITE,
      ),
    ),
  ];
}

export const drawCampus: Scene = canvas => {
  const { random, tones, accent, highlight } = canvas;
  const getGroundY = () => GROUND_Y;
  return [
    drawSky(canvas, random.getBetween(180, 260), 420, 80),
    drawRidge(createRidge(canvas, 620, 24), FILLS.haze[0]),
    drawAt([500, GROUND_Y], drawHall(canvas)),
    [-10, 850].map(from =>
      drawGrove(canvas, getGroundY, drawPoplar(tones[3]), {
        from,
        to: from + 160,
        count: 3,
        scale: 2.3,
      }),
    ),
    drawRect([0, GROUND_Y, 1000, 280], tones[2]),
    drawPath(`M330 ${GROUND_Y}H670L860 1000H140Z`, tones[0]),
    [accent, WHITE, highlight, tones[3]].map((color, index) =>
      drawAt([370 + index * 84, random.getBetween(770, 850), 0.85], drawPerson(canvas, color)),
    ),
    drawForeground(canvas, drawPoplar),
  ];
};
