/** SVG markup. Later shapes are painted over earlier ones. */
export type Shape = string | Shape[];

type Attributes = Record<string, string | number>;

export function joinShapes(shape: Shape): string {
  return typeof shape === 'string' ? shape : shape.map(joinShapes).join('');
}

export function drawElement(name: string, attributes: Attributes, children: Shape = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(' ')}>${joinShapes(children)}</${name}>`;
}

export function drawRect(
  [x, y, width, height, radius = 0]: [number, number, number, number, number?],
  fill: string,
  opacity = 1,
): string {
  return drawElement('rect', { x, y, width, height, rx: radius, fill, 'fill-opacity': opacity });
}

/** Draws a circle, or an ellipse when `radiusY` is given. */
export function drawDisc(
  [cx, cy, radiusX, radiusY = radiusX]: [number, number, number, number?],
  fill: string,
  opacity = 1,
): string {
  return drawElement('ellipse', {
    cx,
    cy,
    rx: radiusX,
    ry: radiusY,
    fill,
    'fill-opacity': opacity,
  });
}

export function drawPath(pathData: string, fill: string, opacity = 1): string {
  return drawElement('path', { d: pathData, fill, 'fill-opacity': opacity });
}

export function drawStroke(pathData: string, color: string, width: number, opacity = 1): string {
  return drawElement('path', {
    d: pathData,
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}

/** Draws `shape` with its origin at (`x`, `y`). */
export function drawAt([x, y, scale = 1]: [number, number, number?], shape: Shape): string {
  return drawElement('g', { transform: `translate(${x} ${y}) scale(${scale})` }, shape);
}

export function drawRotated(degrees: number, shape: Shape): string {
  return drawElement('g', { transform: `rotate(${degrees})` }, shape);
}

export function drawMirrored(shape: Shape): string {
  return drawElement('g', { transform: 'scale(-1 1)' }, shape);
}

/** Clips `shape` to `outline`. `id` must be unique within the image. */
export function drawClipped(id: string, outline: Shape, shape: Shape): Shape {
  return [
    drawElement('clipPath', { id }, outline),
    drawElement('g', { 'clip-path': `url(#${id})` }, shape),
  ];
}

export function drawSeries(count: number, drawItem: (index: number) => Shape): Shape {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

export function drawGrid(
  columnCount: number,
  rowCount: number,
  drawCell: (column: number, row: number) => Shape,
): Shape {
  return drawSeries(rowCount, row => drawSeries(columnCount, column => drawCell(column, row)));
}
