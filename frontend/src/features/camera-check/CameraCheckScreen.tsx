import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { prepareVoice, speak, stopSpeaking } from '@/platform/voice';
import { CheckReport } from './CheckReport';
import { CheckStep } from './CheckStep';
import { STEPS, type Results, type Step, type StepResult } from './steps';

function Introduction({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation('cameraCheck');
  return (
    <ScreenBody footer={<Button testID="start-check" label={t('start')} onPress={onStart} />}>
      <Text color="textSoft">{t('intro')}</Text>
      <RowGroup>
        {STEPS.map(({ id, sideways }) => (
          <ListRow
            key={id}
            testID={`plan-${id}`}
            icon={sideways ? 'phone-landscape' : 'phone-portrait'}
            title={t(`steps.${id}.name`)}
            detail={t(`steps.${id}.how`)}
          />
        ))}
      </RowGroup>
      <Notice message={t('privacy')} />
    </ScreenBody>
  );
}

export function CameraCheckScreen(): ReactElement {
  const { t } = useTranslation('cameraCheck');
  const [waiting, setWaiting] = useState<readonly Step[]>([]);
  const [results, setResults] = useState<Results | null>(null);
  const [step, ...later] = waiting;
  useEffect(() => stopSpeaking, []);

  function check(steps: readonly Step[]): void {
    prepareVoice();
    setWaiting(steps);
  }

  function record({ id }: Step, result: StepResult): void {
    setResults({ ...results, [id]: result });
    setWaiting(later);
    if (later.length === 0) speak(t('done'));
  }

  return (
    <DetailScreen testID="camera-check-screen" title={t('title')} scroll={false}>
      {step ? (
        <CheckStep key={step.id} step={step} onDone={(result) => record(step, result)} />
      ) : results ? (
        <CheckReport results={results} onCheck={check} />
      ) : (
        <Introduction onStart={() => check(STEPS)} />
      )}
    </DetailScreen>
  );
}
