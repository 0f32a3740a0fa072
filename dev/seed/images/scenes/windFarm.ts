import { FILLS, type Canvas, type Scene } from '../canvas';
import { WHITE } from '../palettes';
import { createRidge, drawForeground, drawGrove, drawPoplar, drawRidge } from '../parts/land';
import { drawSky } from '../parts/sky';
import { drawAt, drawDisc, drawPath, drawRotated, drawSeries, type Shape } from '../svg';

function drawTurbine({ random, tones }: Canvas): Shape {
  const degrees = random.getBetween(0, 120);
  return [
    drawPath('M-4-300H4L11 20H-11Z', WHITE),
    drawPath('M1-300H4L11 20H3Z', tones[1], 0.28),
    drawAt(
      [0, -300],
      [
        drawSeries(3, index =>
          drawRotated(degrees + index * 120, [
            drawPath('M-4 0L-5-40L0-172Q5-150 16-42Q14-22 4 0Z', WHITE),
            drawPath('M-4 0L-5-40L0-172L2 0Z', tones[1], 0.2),
          ]),
        ),
        drawDisc([0, 0, 12], WHITE),
        drawDisc([0, 0, 5], tones[1]),
      ],
    ),
  ];
}

export const drawWindFarm: Scene = canvas => {
  const { random, tones } = canvas;
  const far = createRidge(canvas, 600, 20);
  const middle = createRidge(canvas, 655, 26);
  const near = createRidge(canvas, 735, 20);
  const nearest = createRidge(canvas, 800, 26);
  const mainX = random.getBetween(600, 680);
  return [
    drawSky(canvas, random.getBetween(220, 300), 530, 100),
    [70, 520, 770].map(x => drawAt([x, far(x), 0.28], drawTurbine(canvas))),
    drawRidge(far, FILLS.haze[0]),
    [430, 880].map(x => drawAt([x, middle(x), 0.62], drawTurbine(canvas))),
    drawRidge(middle, FILLS.haze[1]),
    drawAt([mainX, near(mainX) + 20, 1], drawTurbine(canvas)),
    drawGrove(canvas, near, drawPoplar(tones[2]), { from: 190, to: 340, count: 5, scale: 0.6 }),
    drawRidge(near, FILLS.haze[2]),
    drawRidge(nearest, tones[3]),
    drawForeground(canvas, drawPoplar),
  ];
};
