import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawStars } from '../parts/sky';
import { drawAt, drawDisc, drawPath, drawRect, drawSeries, drawStroke, type Shape } from '../svg';

const FLOOR_Y = 740;

function drawRack({ random, tones, accent, highlight, sun }: Canvas, unitCount: number): Shape {
  const height = 28 + unitCount * 40;
  return drawAt(
    [-75, -height],
    [
      drawRect([0, 0, 150, height, 10], tones[4]),
      drawSeries(unitCount, index =>
        drawAt(
          [12, 14 + index * 40],
          [
            drawRect([0, 0, 126, 32, 5], tones[2]),
            drawRect([10, 13, random.getBetween(24, 58), 6, 3], tones[0]),
            drawSeries(3, light =>
              drawDisc(
                [82 + light * 15, 16, 4.5],
                random.pickItem([accent, highlight, sun, tones[3]]),
              ),
            ),
          ],
        ),
      ),
    ],
  );
}

function drawShield({ accent, tones }: Canvas): Shape {
  const outline = 'M0-116Q44-84 96-84V0Q96 80 0 124Q-96 80-96 0V-84Q-44-84 0-116Z';
  return [
    drawPath(outline, accent),
    drawPath('M0-116Q44-84 96-84V0Q96 80 0 124Z', tones[4], 0.14),
    drawStroke(outline, WHITE, 11),
    drawDisc([0, -14, 24], WHITE),
    drawPath('M-10 0H10L17 52H-17Z', WHITE),
  ];
}

export const drawDataCentre: Scene = canvas => {
  const { random, tones, sun, highlight } = canvas;
  const racks = [
    [270, 730].map(x => drawAt([x, FLOOR_Y, 0.9], drawRack(canvas, random.pickItem([6, 7])))),
    [100, 900].map(x => drawAt([x, FLOOR_Y, 1.1], drawRack(canvas, random.pickItem([9, 10])))),
  ];
  return [
    drawRect([0, 0, 1000, 1000], FILLS.sky),
    drawStars(canvas, 40, 380),
    drawSeries(4, index => drawDisc([500, 480, 170 + index * 76], sun, 0.13)),
    drawStroke(
      'M500 480V760M500 420H330L270 480V520M500 420H670L730 480V520M470 400V290L420 240H160L100 300M530 400V290L580 240H840L900 300',
      WHITE,
      4,
      0.7,
    ),
    [420, 580, 160, 840].map(x => [
      drawDisc([x, 240, 17], WHITE, 0.3),
      drawDisc([x, 240, 9], highlight),
    ]),
    drawRect([0, FLOOR_Y, 1000, 260], tones[3]),
    drawSeries(13, index =>
      drawStroke(`M${index * 100 - 100} ${FLOOR_Y}L${index * 260 - 1060} 1000`, tones[1], 2, 0.5),
    ),
    drawSeries(4, index =>
      drawRect([0, FLOOR_Y + 22 + index * index * 14 + index * 22, 1000, 2], tones[1], 0.5),
    ),
    drawDisc([500, FLOOR_Y + 50, 260, 44], FILLS.glow),
    racks,
    drawAt([500, 480, 1.1], drawShield(canvas)),
  ];
};
