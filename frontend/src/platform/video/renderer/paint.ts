import { colors, fonts, type ColorName } from '@/theme';

export type Paint = OffscreenCanvasRenderingContext2D;

interface TextStyle {
  readonly size: number;
  readonly font?: 'display' | 'bold';
  readonly color?: ColorName;
  readonly align?: CanvasTextAlign;
  readonly maxWidth?: number;
}

const fitted = new Map<string, string>();

/** Cuts between characters, never inside an emoji's pair of code units. */
function ellipsised(paint: Paint, text: string, maxWidth: number): string {
  const key = `${paint.font}|${maxWidth}|${text}`;
  let line = fitted.get(key);
  if (line === undefined) {
    const characters = [...text];
    line = text;
    while (characters.pop() !== undefined && paint.measureText(line).width > maxWidth) {
      line = `${characters.join('').trimEnd()}…`;
    }
    fitted.set(key, line);
  }
  return line;
}

export function write(paint: Paint, text: string, x: number, y: number, style: TextStyle): void {
  const { size, font = 'display', color = 'text', align = 'left', maxWidth } = style;
  // The display face has Latin alone. The text face adds Cyrillic and Greek, and the device's bold the rest.
  paint.font = `bold ${size}px ${fonts[font]}, ${fonts.bold}, sans-serif`;
  paint.fillStyle = colors[color];
  paint.textAlign = align;
  paint.fillText(maxWidth === undefined ? text : ellipsised(paint, text, maxWidth), x, y);
}

export function block(
  paint: Paint,
  color: ColorName,
  x: number,
  y: number,
  width: number,
  height: number,
): void {
  paint.fillStyle = colors[color];
  paint.fillRect(x, y, width, height);
}

export function disc(paint: Paint, color: ColorName, x: number, y: number, radius: number): void {
  paint.fillStyle = colors[color];
  paint.beginPath();
  paint.arc(x, y, radius, 0, 2 * Math.PI);
  paint.fill();
}

export function line(
  paint: Paint,
  color: ColorName,
  width: number,
  points: readonly { x: number; y: number }[],
): void {
  Object.assign(paint, { strokeStyle: colors[color], lineWidth: width, lineCap: 'round', lineJoin: 'round' });
  paint.beginPath();
  for (const { x, y } of points) paint.lineTo(x, y);
  paint.stroke();
}
