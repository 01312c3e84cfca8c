import { LEAST_FRAMES_PER_SECOND } from '@ows/core/pose/cameraCheck';
import type { TFunction } from 'i18next';
import { describeDevice } from '@/platform/device';
import { notRead, STEPS, type Results, type Step, type StepResult } from './steps';

export type Mark = 'pass' | 'fail' | 'partial';

interface Line {
  readonly name: string;
  readonly text: string;
  readonly mark: Mark;
  readonly step?: Step;
}

export interface Report {
  readonly mark: Mark;
  readonly lines: readonly Line[];
  readonly device: string;
  /** All of it, for sharing. */
  readonly text: string;
}

type Translate = TFunction<'cameraCheck'>;

/** Rounded down, so that a rate that fails never reads as the one that is needed. */
const shown = (rate: number): number => Math.floor(rate * 10) / 10;

function stepLine(step: Step, { outcome, framesPerSecond }: StepResult, t: Translate): Line {
  const words = t(`outcomes.${outcome}`);
  return {
    step,
    name: t(`steps.${step.id}.name`),
    text: framesPerSecond ? t('withRate', { outcome: words, rate: shown(framesPerSecond) }) : words,
    mark: outcome === 'pass' ? 'pass' : outcome === 'noCamera' || outcome === 'skipped' ? 'partial' : 'fail',
  };
}

function rateLine(results: Results, t: Translate): Line {
  const name = t('rate.name');
  const rates = Object.values(results).flatMap(({ framesPerSecond }) => framesPerSecond ?? []);
  if (rates.length === 0) return { name, text: t('rate.none'), mark: 'partial' };
  const rate = shown(Math.min(...rates));
  const mark = rate >= LEAST_FRAMES_PER_SECOND ? 'pass' : 'fail';
  return { name, text: t(`rate.${mark}`, { rate, least: LEAST_FRAMES_PER_SECOND }), mark };
}

export function reportOf(results: Results, t: Translate): Report {
  const lines = [
    ...STEPS.map((step) => stepLine(step, results[step.id] ?? notRead('skipped'), t)),
    rateLine(results, t),
  ];
  const device = describeDevice();
  const worst = (['fail', 'partial'] as const).find((mark) => lines.some((line) => line.mark === mark));
  const rows = [...lines, { name: t('device'), text: device }].map(({ name, text }) => `${name} – ${text}`);
  return { mark: worst ?? 'pass', lines, device, text: [t('heading'), ...rows].join('\n') };
}
