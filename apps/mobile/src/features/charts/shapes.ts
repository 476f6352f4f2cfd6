import type { Skia, SkCanvas } from '@shopify/react-native-skia/lib/module';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A chart is a list of these: filled boxes, and lines through points. */
export type Shape = { colour: string } & (
  (Point & Size & { radius: number }) | { points: Point[]; thickness: number }
);

export const dotAt = ({ x, y }: Point, radius: number, colour: string) => ({
  x: x - radius,
  y: y - radius,
  width: radius * 2,
  height: radius * 2,
  radius,
  colour
});

// Skia's own enums would bring its whole index into the bundle.
const ROUND_CAP = 1;
const POLYGON = 2;

export function paintShapes(
  skia: typeof Skia,
  canvas: SkCanvas,
  shapes: Shape[]
) {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(ROUND_CAP);
  for (const shape of shapes) {
    paint.setColor(skia.Color(shape.colour));
    if ('points' in shape) {
      paint.setStrokeWidth(shape.thickness);
      canvas.drawPoints(POLYGON, shape.points, paint);
    } else {
      const { x, y, width, height, radius } = shape;
      const rect = { x, y, width, height };
      canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
    }
  }
  paint.dispose();
}
