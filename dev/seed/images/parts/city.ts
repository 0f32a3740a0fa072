import type { Canvas } from '../canvas';
import { drawAt, drawDisc, drawGrid, drawPath, drawRect, drawStroke, type Shape } from '../svg';

type TowerRow = { baseY: number; maxHeight: number; fill: string; isLit: boolean };

function drawTower(
  { random, highlight, tones }: Canvas,
  width: number,
  height: number,
  { fill, isLit }: TowerRow,
): Shape {
  const roof = random.pickItem([
    `M0 1L${width} -34V1Z`,
    `M12 1V-20H${width / 2 - 2}V-66h4V-20H${width - 12}V1Z`,
    `M0 1L${width / 2} -44L${width} 1Z`,
    `M10 1V-14H${width / 2}V1Z`,
    `M8 1V-16h12V-32H${width - 20}V-16h12V1Z`,
  ]);
  const columnCount = Math.floor((width - 14) / 18);
  const margin = (width - columnCount * 18 + 9) / 2;
  const drawWindow = (column: number, row: number) =>
    drawRect(
      [margin + column * 18, 16 + row * 25, 9, 13, 1.5],
      highlight,
      random.getChance(0.45) ? 0.95 : 0.12,
    );
  return [
    drawPath(`${roof}M0 0H${width}V${height}H0Z`, fill),
    isLit
      ? [
          drawRect([width - 10, 0, 10, height], tones[4], 0.25),
          drawGrid(columnCount, Math.floor((height - 20) / 25), drawWindow),
        ]
      : [],
  ];
}

/** A row of towers across the canvas, tallest near the centre. */
export function drawTowers(canvas: Canvas, row: TowerRow): Shape {
  const { random } = canvas;
  const towers: Shape[] = [];
  let x = random.getBetween(-50, -10);
  while (x < 1000) {
    const width = random.getBetween(56, 98);
    const envelope = 1 - Math.abs(x - 520) / 760;
    const height = row.maxHeight * envelope * random.getBetween(0.55, 1);
    towers.push(drawAt([x, row.baseY - height], drawTower(canvas, width, height, row)));
    x += width + random.getBetween(-2, 16);
  }
  return towers;
}

/** A standing figure of height 100 with the feet at the origin. */
export function drawPerson({ tones }: Canvas, coatColor: string): Shape {
  return [
    drawStroke('M-4-40L-7-3M4-40L8-3', tones[4], 7),
    drawPath('M-13-34L-12-68Q-11-80 0-80Q11-80 12-68L13-34Z', coatColor),
    drawDisc([0, -91, 9], tones[4]),
  ];
}
