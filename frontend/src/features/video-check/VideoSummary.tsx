import { spanOfSet } from '@ows/core/review/reps';
import { amountOf } from '@ows/core/workouts/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { DetailScreen } from '@/components/ui/Screen';
import { formatDuration } from '@/data/format';
import { useForgetOnLeaving } from '../form-check/review/footage';
import { SetSummary } from '../form-check/summary/SetSummary';
import { SaveSheet } from './SaveSheet';
import type { CheckedVideo } from './types';

export function VideoSummary({
  onAnother,
  ...video
}: CheckedVideo & { onAnother: () => void }): ReactElement {
  const { t } = useTranslation(['video', 'summary']);
  const [shown, setShown] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  useForgetOnLeaving(video.workoutId);
  const { sets } = video;
  const { set } = sets[shown]!;

  const footer = (
    <Row style={styles.footer}>
      <Button
        testID="another-video"
        kind="secondary"
        label={t('another')}
        style={styles.button}
        onPress={onAnother}
      />
      {amountOf(set) > 0 && (
        <Button
          testID="save-video-set"
          label={t('save.open', { count: sets.length })}
          style={styles.button}
          onPress={() => setIsSaving(true)}
        />
      )}
    </Row>
  );
  return (
    <DetailScreen testID="video-summary" title={t('summary:title')} footer={footer}>
      {sets.length > 1 && (
        <ChipRow>
          {sets.map(({ set: each, fromMs }, index) => (
            <Chip
              key={each.id}
              testID={`video-set-${index + 1}`}
              role="radio"
              label={t('setAt', {
                number: index + 1,
                time: formatDuration(fromMs + (spanOfSet(each)?.fromMs ?? 0)),
              })}
              selected={index === shown}
              onPress={() => setShown(index)}
            />
          ))}
        </ChipRow>
      )}
      <SetSummary key={set.id} set={set} caption={t('notSaved')} />
      {isSaving && <SaveSheet video={video} onClose={() => setIsSaving(false)} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'stretch' }, button: { flex: 1 } });
