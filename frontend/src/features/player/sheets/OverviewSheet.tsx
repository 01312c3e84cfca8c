import type { Play } from '@ows/core/workouts/player/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSettings } from '@/data/settings';
import { MovementRow } from '@/features/train/MovementRow';
import { describeLoad, describeTally } from '../words';
import type { Open } from './PlaySheets';

export function OverviewSheet({
  play,
  onOpen,
}: {
  play: Play;
  onOpen: (open: Open | null) => void;
}): ReactElement {
  const { t } = useTranslation(['player', 'routines']);
  const units = useSettings((settings) => settings.units);
  return (
    <Sheet testID="overview" title={play.title ?? t('overview')} onClose={() => onOpen(null)}>
      {play.blocks.map(({ kind }, block) => (
        <Section key={block} title={t(`routines:block.name.${kind}`)}>
          <RowGroup>
            {play.steps.map(
              (step, index) =>
                step.block === block && (
                  <MovementRow
                    key={index}
                    testID={`overview-step-${index}`}
                    movement={step}
                    detail={`${describeLoad(step, step.target, units)} · ${describeTally(play, index)}`}
                    onPress={() => onOpen({ sheet: 'step', step: index })}
                  />
                ),
            )}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}
