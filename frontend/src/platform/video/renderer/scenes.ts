import { REEL, type Story } from '@ows/core/reel/story';
import type { Moment } from '@ows/core/reel/timeline';

import { block, disc, line, write, type Paint } from './paint';

export interface Photo {
  readonly image: OffscreenCanvas;
  readonly clock: string;
}

/** A photo is a little larger than fits, and drifts across the difference. */
export const PHOTO_OVERSIZE = 1.08;

const LEFT = 56;
const RIGHT = REEL.width - LEFT;
const WIDTH = RIGHT - LEFT;
const SPLITS = { top: 540, height: 620, tallestRow: 96 };

/** From 0 to 1 while `progress` goes from `from` to `to`. */
function during(progress: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (progress - from) / (to - from)));
}

function drawHeading(paint: Paint, { brand, title, subtitle }: Story): void {
  write(paint, brand.toUpperCase(), LEFT, 112, { size: 22, font: 'bold', color: 'ember' });
  write(paint, title, LEFT, 186, { size: title.length > 24 ? 52 : 72, maxWidth: WIDTH });
  write(paint, subtitle, LEFT, 234, { size: 28, font: 'bold', color: 'muted', maxWidth: WIDTH });
}

function drawRoute(paint: Paint, story: Story, progress: number): void {
  const { route, stops, splits } = story;
  const along = during(progress, 0.08, 0.88);
  const passed = route.filter((point) => point.along <= along);
  const from = passed[passed.length - 1]!;
  const to = route[passed.length] ?? from;
  const step = to === from ? 0 : during(along, from.along, to.along);
  const runner = { x: from.x + (to.x - from.x) * step, y: from.y + (to.y - from.y) * step };

  drawHeading(paint, story);
  line(paint, 'borderStrong', 6, route);
  line(paint, 'ember', 10, [...passed, runner]);
  disc(paint, 'text', runner.x, runner.y, 13);
  const reached = stops.filter((stop) => stop.along <= along).length;
  // A station visited twice shows the number that it was last reached under.
  const pins = stops.map((stop, index) => ({ ...stop, index }));
  for (const { x, y, index } of [...pins.slice(reached).reverse(), ...pins.slice(0, reached)]) {
    disc(paint, index < reached ? 'ember' : 'borderStrong', x, y, 24);
    write(paint, String(index + 1), x, y + 11, {
      size: 32,
      color: index < reached ? 'onEmber' : 'text',
      align: 'center',
    });
  }

  const { name, time } = splits[reached - 1]!;
  write(paint, along === 1 ? story.total : from.clock, LEFT, 1090, { size: 160 });
  write(paint, `${reached}`, LEFT, 1160, { size: 44, color: 'ember' });
  write(paint, name, LEFT + 56, 1160, { size: 44, color: 'textSoft', maxWidth: WIDTH - 200 });
  write(paint, time, RIGHT, 1160, { size: 44, align: 'right' });
}

function drawPhoto(paint: Paint, story: Story, { image, clock }: Photo, progress: number): void {
  const spare = Math.max(0, image.width - REEL.width);
  const x = (REEL.width - image.width + spare) / 2 - spare * progress;
  paint.drawImage(image, Math.round(x), Math.round((REEL.height - image.height) / 2));
  block(paint, 'scrim', 0, 1070, REEL.width, 120);
  write(paint, story.title, LEFT, 1146, { size: 44, maxWidth: WIDTH - 200 });
  write(paint, clock, RIGHT, 1152, { size: 64, color: 'emberLight', align: 'right' });
}

function drawResult(paint: Paint, story: Story, progress: number): void {
  const { splits, legend } = story;
  drawHeading(paint, story);
  write(paint, story.total, LEFT, 430, { size: 200, color: 'ember' });
  write(paint, story.verdict, LEFT, 490, { size: 30, font: 'bold', color: 'earnedText', maxWidth: WIDTH });

  const row = Math.min(SPLITS.tallestRow, SPLITS.height / splits.length);
  const size = Math.round(Math.min(40, row * 0.62));
  splits.forEach(({ name, time, running, exercise }, index) => {
    const start = (0.3 * index) / splits.length;
    const grown = WIDTH * (1 - (1 - during(progress, start, start + 0.15)) ** 3);
    const baseline = SPLITS.top + index * row + size;
    write(paint, `${index + 1}`, LEFT, baseline, { size, color: 'muted' });
    write(paint, name, LEFT + size * 1.2, baseline, { size, maxWidth: WIDTH - size * 4.5 });
    write(paint, time, RIGHT, baseline, { size, align: 'right' });
    block(paint, 'ember', LEFT, baseline + row * 0.16, grown * running, row / 9);
    block(paint, 'textSoft', LEFT + grown * running, baseline + row * 0.16, grown * exercise, row / 9);
  });

  const y = SPLITS.top + row * splits.length + 40;
  disc(paint, 'ember', LEFT + 8, y - 8, 8);
  write(paint, legend.running, LEFT + 28, y, { size: 24, font: 'bold', color: 'muted' });
  disc(paint, 'textSoft', LEFT + 198, y - 8, 8);
  write(paint, legend.exercise, LEFT + 218, y, { size: 24, font: 'bold', color: 'muted' });
}

export function drawMoment(paint: Paint, story: Story, photos: readonly Photo[], moment: Moment): void {
  block(paint, 'page', 0, 0, REEL.width, REEL.height);
  if (moment.scene === 'route') drawRoute(paint, story, moment.progress);
  else if (moment.scene === 'photo') drawPhoto(paint, story, photos[moment.index]!, moment.progress);
  else drawResult(paint, story, moment.progress);
}
