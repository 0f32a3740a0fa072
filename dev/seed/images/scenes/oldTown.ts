import type { Canvas, Scene } from '../canvas';
import { WHITE } from '../palettes';
import { drawPerson } from '../parts/city';
import { drawSky } from '../parts/sky';
import { drawWater } from '../parts/water';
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

const HOUSE_WIDTH = 144;
const GABLES = [
  'M0 1V-20H20V-42H40V-64H58V-84H86V-64H104V-42H124V-20H144V1Z',
  'M0 1L72-86L144 1Z',
  'M0 1Q40-8 40-52A32 32 0 0 1 104-52Q104-8 144 1Z',
  'M0 1L22-56H122L144 1Z',
] as const;

function drawShopFront({ tones, highlight }: Canvas, awningColor: string): Shape {
  return [
    drawRect([14, -66, 74, 52, 3], highlight),
    drawRect([98, -66, 32, 66, 3], tones[4]),
    drawSeries(8, index =>
      drawPath(
        `M${8 + index * 16} -92h16v24a8 8 0 0 1-16 0Z`,
        index % 2 === 0 ? awningColor : WHITE,
      ),
    ),
  ];
}

function drawHouse(canvas: Canvas, wallColor: string): Shape {
  const { random, tones, sun, accent } = canvas;
  const floorCount = random.pickItem([2, 3, 3, 4]);
  const height = 104 + floorCount * 54;
  return [
    drawAt(
      [0, -height],
      [
        drawPath(random.pickItem(GABLES), wallColor),
        drawRect([0, 0, HOUSE_WIDTH, height], wallColor),
        drawRect([HOUSE_WIDTH - 6, 0, 6, height], tones[4], 0.18),
        drawDisc([72, -30, 13], WHITE),
        drawDisc([72, -30, 9], tones[3]),
        drawGrid(3, floorCount, (column, row) =>
          drawAt(
            [18 + column * 40, 10 + row * 54],
            [
              drawRect([0, 0, 28, 40, 3], WHITE),
              drawRect([3, 3, 22, 34, 1], random.getChance(0.3) ? canvas.highlight : tones[3]),
              drawStroke('M14 2V38M2 16H26', WHITE, 2),
            ],
          ),
        ),
      ],
    ),
    drawShopFront(canvas, wallColor === sun ? accent : tones[3]),
  ];
}

export const drawOldTown: Scene = canvas => {
  const { random, tones, accent, highlight, sun } = canvas;
  const sunX = random.getBetween(200, 800);
  const wallColors = [accent, tones[2], sun, tones[3], highlight, tones[1], accent, tones[3]];
  const startX = random.getBetween(-130, 0);
  const street = wallColors.map((color, index) =>
    drawAt([startX + index * HOUSE_WIDTH, 720], drawHouse(canvas, color)),
  );
  return [
    drawSky(canvas, sunX, 320, 84),
    street,
    drawWater(canvas, 756, sunX, street),
    drawRect([0, 718, 1000, 40], tones[4]),
    drawRect([0, 718, 1000, 8], tones[1]),
    drawSeries(5, index =>
      drawAt(
        [index * 200 + random.getBetween(30, 170), 720, 0.62],
        drawPerson(canvas, random.pickItem([WHITE, accent, tones[0]])),
      ),
    ),
  ];
};
