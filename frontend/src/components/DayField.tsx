import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayInput } from '@/platform/dayInput/DayInput';
import type { DayInputProps } from '@/platform/dayInput/types';
import { Column } from './ui/Layout';
import { Text } from './ui/Text';

const EARLIEST = '2000-01-01';

export const today = (): string => dayjs().format('YYYY-MM-DD');

/** Whether a form may save what its `DayField` holds. */
export function isDaySoFar(day: string): boolean {
  return day.length === EARLIEST.length && day >= EARLIEST && day <= today();
}

/** A day up to today, as YYYY-MM-DD. It says so itself when `isDaySoFar` is false. */
export function DayField(props: Omit<DayInputProps, 'earliest' | 'latest'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="label" color="muted">
        {props.label}
      </Text>
      <DayInput {...props} earliest={EARLIEST} latest={today()} />
      {!isDaySoFar(props.value) && (
        <Text variant="small" color="faultText" role="alert" testID={`${props.testID}-note`}>
          {t('dayOutOfRange')}
        </Text>
      )}
    </Column>
  );
}
