import { FILLS, type Scene } from '../canvas';
import { drawTowers } from '../parts/city';
import { drawSky } from '../parts/sky';
import { drawSailboat, drawWater } from '../parts/water';
import { drawAt, drawDisc, drawRect, drawSeries } from '../svg';

export const drawSkyline: Scene = canvas => {
  const { random, tones, highlight } = canvas;
  const sunX = random.getBetween(740, 840);
  const city = [
    drawTowers(canvas, { baseY: 740, maxHeight: 400, fill: FILLS.haze[0], isLit: false }),
    drawTowers(canvas, { baseY: 740, maxHeight: 340, fill: tones[1], isLit: false }),
    drawTowers(canvas, { baseY: 740, maxHeight: 500, fill: FILLS.haze[3], isLit: true }),
    drawTowers(canvas, { baseY: 740, maxHeight: 170, fill: tones[4], isLit: true }),
  ];
  return [
    drawSky(canvas, sunX, 400, 104),
    city,
    drawWater(canvas, 750, sunX, city),
    drawRect([0, 736, 1000, 18], tones[4]),
    drawSeries(20, index => drawDisc([25 + index * 50, 745, 3], highlight)),
    drawAt([random.getBetween(180, 420), 860, 0.6], drawSailboat(canvas)),
  ];
};
