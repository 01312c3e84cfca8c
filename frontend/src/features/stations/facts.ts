import { stationFactsSchema, SURFACES } from '@ows/core/contract/station';
import type { FactId } from '@ows/core/contract/stationChanges';
import { t } from 'i18next';
import type { IconName } from '@/components/ui/Icon';

const YES_OR_NO = [true, false] as const;

/** The facts that have a few possible answers, in the order of the page and the form. */
export const CHOICE_FACTS = [
  { id: 'lit', icon: 'bulb', answers: YES_OR_NO },
  { id: 'fee', icon: 'pricetag', answers: YES_OR_NO },
  { id: 'shelter', icon: 'umbrella', answers: YES_OR_NO },
  { id: 'water', icon: 'water', answers: YES_OR_NO },
  { id: 'toilets', icon: 'male-female', answers: YES_OR_NO },
  { id: 'wheelchair', icon: 'accessibility', answers: stationFactsSchema.shape.wheelchair.unwrap().options },
  { id: 'surface', icon: 'layers', answers: SURFACES },
] as const satisfies readonly { id: FactId; icon: IconName; answers: readonly unknown[] }[];

export type FactAnswer = (typeof CHOICE_FACTS)[number]['answers'][number];

export const factLabel = (id: FactId): string => t(`stations:facts.label.${id}`);

export const answerWords = (answer: FactAnswer): string => t(`stations:facts.answer.${answer}`);

export function factWords(id: FactId, value: string | boolean | null): string {
  if (value === null) return t('stations:facts.unknown');
  return CHOICE_FACTS.some((fact) => fact.id === id) ? answerWords(value as FactAnswer) : String(value);
}
