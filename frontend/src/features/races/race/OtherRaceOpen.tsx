import type { Race } from '@ows/core/races/machine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { RaceClock, useRaceTime } from './RaceClock';

interface Props {
  race: Race;
  /** The run that the athlete asked to race. */
  wantedTitle: string;
  onReturn: () => void;
  onEnd: () => void;
}

export function OtherRaceOpen({ race: { attempt }, wantedTitle, onReturn, onEnd }: Props): ReactElement {
  const { t } = useTranslation('races');
  return (
    <DetailScreen
      testID="race-screen"
      title={t('other.title')}
      footer={
        <>
          <Button testID="return-to-race" label={t('other.back')} onPress={onReturn} />
          <Button testID="end-other-race" kind="danger" label={t('other.end')} onPress={onEnd} />
        </>
      }
    >
      <Column>
        <RaceClock state={attempt.state} ms={useRaceTime()} />
        <Notice
          testID="other-race-open"
          kind="caution"
          message={t('other.message', { open: attempt.runTitle, wanted: wantedTitle })}
        />
      </Column>
    </DetailScreen>
  );
}
