import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Ring } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { DASH } from '@/data/format';
import { scoreColor } from '@/theme';

interface Props {
  testID: string;
  score: number | null;
  /** A fault ran through the set (`hasHabit`), so its ring is not green whatever the mean. */
  flawed?: boolean;
  size: number;
}

const SMALLEST_WITH_LABEL = 90;

export function ScoreRing({ testID, score, flawed, size }: Props): ReactElement {
  const { t } = useTranslation('formCheck');
  const color = scoreColor(score);
  return (
    <View accessible role="img" aria-label={score === null ? t('noFormScore') : t('formScore', { score })}>
      <Ring size={size} progress={(score ?? 0) / 100} color={flawed && color === 'good' ? 'caution' : color}>
        <Text
          testID={testID}
          variant="numeral"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.46 }}
        >
          {score ?? DASH}
        </Text>
        {size >= SMALLEST_WITH_LABEL && (
          <Text variant="label" color="muted" allowFontScaling={false}>
            {t('form')}
          </Text>
        )}
      </Ring>
    </View>
  );
}
