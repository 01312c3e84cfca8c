import type { AttemptSummary, Visit } from '@ows/core/contract/race';
import { gapToBestMs, shownSplits } from '@ows/core/races/shown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/data/format';
import { StopNumber } from './StopNumber';
import { formatGap, spokenGap, targetsLabel } from './words';

interface Props extends Pick<AttemptSummary, 'stops'> {
  visits?: Visit[];
  best?: readonly Visit[] | null;
}

/** The stops in order: a split for each one that is done, and its targets for the rest. */
export function StopRows({ stops, visits = [], best }: Props): ReactElement {
  const { t } = useTranslation('races');
  const splits = shownSplits({ stops, visits });
  return (
    <RowGroup>
      {stops.map((stop, index) => {
        const split = splits[index];
        if (!split) {
          return (
            <ListRow
              key={index}
              testID={`stop-${index}`}
              leading={<StopNumber index={index} />}
              title={stop.name}
              detail={targetsLabel(stop)}
            />
          );
        }
        const gapMs = best ? gapToBestMs(visits.slice(0, index + 1), best) : null;
        const facts = [
          t('split.run', { time: formatDuration(split.runMs) }),
          t('split.exercise', { time: formatDuration(split.exerciseMs) }),
          split.manual && t('manual'),
          !split.targetsMet && t('split.missed'),
        ];
        return (
          <ListRow
            key={index}
            testID={`split-${index}`}
            leading={<StopNumber index={index} color={split.targetsMet ? 'good' : 'caution'} />}
            title={stop.name}
            detail={facts.filter(Boolean).join(' · ')}
            trailing={
              <View style={styles.times}>
                <Text variant="heading">{formatDuration(split.runMs + split.exerciseMs)}</Text>
                {gapMs !== null && (
                  <Text
                    variant="caption"
                    color={gapMs > 0 ? 'caution' : 'good'}
                    aria-label={spokenGap(gapMs)}
                  >
                    {formatGap(gapMs)}
                  </Text>
                )}
              </View>
            }
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-end' } });
