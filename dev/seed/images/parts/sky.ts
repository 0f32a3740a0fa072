import { FILLS, type Canvas } from '../canvas';
import { WHITE } from '../palettes';
import { drawAt, drawDisc, drawPath, drawRect, drawSeries, type Shape } from '../svg';

export function drawStars({ random }: Canvas, count: number, maxY: number): Shape {
  return drawSeries(count, index => {
    const x = random.getBetween(0, 1000);
    const y = random.getBetween(0, maxY);
    return index % 12 === 0
      ? drawAt(
          [x, y, random.getBetween(0.6, 1.1)],
          drawPath('M0-12Q1-1 12 0Q1 1 0 12Q-1 1-12 0Q-1-1 0-12Z', WHITE, 0.9),
        )
      : drawDisc([x, y, random.getBetween(1, 2.6)], WHITE, random.getBetween(0.3, 0.9));
  });
}

export function drawCloud(color: string, opacity: number): Shape {
  return drawPath(
    'M-130 0a20 20 0 0 1 18-26h14a36 36 0 0 1 52-24a52 52 0 0 1 98 8a32 32 0 0 1 44 20h22a16 16 0 0 1 14 22Z',
    color,
    opacity,
  );
}

function drawBirds({ random, tones }: Canvas, x: number, y: number): Shape {
  return drawSeries(4, index =>
    drawAt(
      [x + index * 36, y + random.getBetween(-34, 34), random.getBetween(0.6, 1.1)],
      drawPath('M-17-5Q-7-10 0 0Q7-11 18-7Q7-5 0 5Q-7-4-17-5Z', tones[3], 0.75),
    ),
  );
}

/** Fills the canvas with the sky, the sun or the moon, clouds, and either stars or birds. */
export function drawSky(canvas: Canvas, sunX: number, sunY: number, sunRadius = 88): Shape {
  const { random, sun, hasStars } = canvas;
  return [
    drawRect([0, 0, 1000, 1000], FILLS.sky),
    hasStars ? drawStars(canvas, 70, 380) : [],
    drawDisc([sunX, sunY, sunRadius * 3.8], FILLS.glow),
    drawDisc([sunX, sunY, sunRadius * 1.85], sun, 0.1),
    drawDisc([sunX, sunY, sunRadius * 1.4], sun, 0.16),
    drawDisc([sunX, sunY, sunRadius], sun),
    drawSeries(3, index =>
      drawAt(
        [
          index * 380 + random.getBetween(40, 200),
          random.getBetween(210, 390),
          random.getBetween(0.6, 1.05),
        ],
        drawCloud(sun, hasStars ? 0.12 : random.getBetween(0.25, 0.5)),
      ),
    ),
    hasStars ? [] : drawBirds(canvas, sunX - 60, sunY - sunRadius - 70),
  ];
}
