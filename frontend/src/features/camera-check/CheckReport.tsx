import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/Screen';
import { shareMessage } from '@/components/ui/shareMessage';
import { Text } from '@/components/ui/Text';
import { reportOf } from './report';
import { STEPS, type Results, type Step } from './steps';

const LOOKS = {
  pass: { icon: 'checkmark-circle', color: 'good' },
  fail: { icon: 'close-circle', color: 'faultText' },
  partial: { icon: 'remove-circle', color: 'muted' },
} as const;

interface Props {
  results: Results;
  onCheck: (steps: readonly Step[]) => void;
}

export function CheckReport({ results, onCheck }: Props): ReactElement {
  const { t } = useTranslation('cameraCheck');
  const { mark, lines, device, text } = reportOf(results, t);
  const footer = (
    <>
      <Button
        testID="share-check"
        icon="share-social"
        label={t('share')}
        onPress={() => shareMessage(text)}
      />
      <Button testID="check-again" kind="quiet" label={t('again')} onPress={() => onCheck(STEPS)} />
    </>
  );
  return (
    <ScreenBody footer={footer}>
      <Column>
        <Text testID="check-verdict" variant="title" role="heading">
          {t(`verdict.${mark}`)}
        </Text>
        {mark !== 'pass' && <Text color="muted">{t('repeatHint')}</Text>}
      </Column>
      <RowGroup>
        {lines.map(({ step, ...line }) => (
          <ListRow
            key={line.name}
            testID={`check-${step?.id ?? 'rate'}`}
            {...LOOKS[line.mark]}
            title={line.name}
            detail={line.text}
            onPress={step && (() => onCheck([step]))}
          />
        ))}
        <ListRow
          testID="check-device"
          icon="phone-portrait"
          color="muted"
          title={t('device')}
          detail={device}
        />
      </RowGroup>
    </ScreenBody>
  );
}
