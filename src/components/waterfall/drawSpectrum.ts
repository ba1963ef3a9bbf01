import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkRect,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';
import { THEME_COLORS, withOpacity } from '../../../components';

const TRACE_COLOR = THEME_COLORS.dark.info;
const TRACE_WIDTH = 1.2;

/** Draws levels, from 0 to 255, as a line with a gradient below it. */
export function drawSpectrum(
  canvas: SkCanvas,
  levels: Float32Array,
  { x, y, width, height }: SkRect,
): void {
  const bottom = y + height;
  const points = Array.from(levels, (level, index) => ({
    x: x + (width * index) / (levels.length - 1),
    y: bottom - (height * level) / 255,
  }));
  const line = Skia.Path.Polygon(points, false);
  const area = Skia.Path.Polygon([...points, { x: x + width, y: bottom }, { x, y: bottom }], true);
  const gradientColors = [0.55, 0.04].map((opacity) =>
    Skia.Color(withOpacity(TRACE_COLOR, opacity)),
  );
  const gradient = Skia.Shader.MakeLinearGradient(
    { x, y },
    { x, y: bottom },
    gradientColors,
    null,
    TileMode.Clamp,
  );

  const areaPaint = Skia.Paint();
  areaPaint.setAntiAlias(false);
  areaPaint.setShader(gradient);
  canvas.drawPath(area, areaPaint);

  const linePaint = Skia.Paint();
  linePaint.setColor(Skia.Color(TRACE_COLOR));
  linePaint.setStyle(PaintStyle.Stroke);
  linePaint.setStrokeJoin(StrokeJoin.Bevel);
  linePaint.setStrokeWidth(TRACE_WIDTH);
  canvas.drawPath(line, linePaint);
  for (const resource of [linePaint, areaPaint, gradient, area, line]) resource.dispose();
}
