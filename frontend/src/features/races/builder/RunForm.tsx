import { zodResolver } from '@hookform/resolvers/zod';
import { RUN_LIMITS, runDraftSchema, type RunDraft, type Target } from '@ows/core/contract/race';
import type { Station } from '@ows/core/contract/station';
import { modeOf, type ExerciseId } from '@ows/core/exercises/ids';
import { courseDistanceM, courseKey, raceableDraftSchema } from '@ows/core/races/course';
import { stopAt } from '@ows/core/races/fromTrail';
import { workingEquipment } from '@ows/core/stations/equipment';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { reportSave, toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { formatDistance } from '@/data/format';
import type { SavedRun } from '@/data/races';
import { useSettings } from '@/data/settings';
import { openSignIn } from '@/components/SignInPrompt';
import { useStationIndex } from '@/data/stations/useStationIndex';
import { saveDraft } from '@/sync/raceUploads';
import { RouteDrawing } from '../RouteDrawing';
import { mayPublish } from '../sharing';
import { ExercisePicker } from './ExercisePicker';
import { StationPicker } from './StationPicker';
import { StopCard } from './StopCard';

const FIRST_TARGET = { reps: 10, hold: 30 };
const VISIBILITIES = runDraftSchema.shape.visibility.options;

interface Props {
  initial: RunDraft;
  edited: SavedRun | null;
  /** Says how the stops were filled in. */
  note?: string;
}

export function RunForm({ initial, edited, note }: Props): ReactElement {
  const { t } = useTranslation('races');
  const units = useSettings((settings) => settings.units);
  const signedIn = useSignedIn();
  const { find } = useStationIndex();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(raceableDraftSchema),
    defaultValues: initial,
  });
  const { value: stops, onChange: setStops } = useController({ control, name: 'stops' }).field;
  const { value: visibility, onChange: setVisibility } = useController({ control, name: 'visibility' }).field;
  /** A number is the stop whose next exercise is being chosen. */
  const [picking, setPicking] = useState<'station' | number | null>(null);
  // A spot that was just pinned becomes a stop while its form still lies above this one.
  const focused = useIsFocused();
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const errors = formState.errors.stops;
  const stopsError = errors?.message ?? errors?.root?.message;
  const needsAccount = visibility === 'shared' && !signedIn && !edited?.uploaded;
  function equipmentAt(index: number): Station['equipment'] | null {
    const station = find(stops[index]?.stationId ?? '');
    return station && workingEquipment(station);
  }
  const setTargets = (index: number, targets: Target[]): void =>
    setStops(stops.map((stop, at) => (at === index ? { ...stop, targets } : stop)));

  function addStop(station: Station): void {
    setStops([...stops, stopAt(station)]);
    setPicking(stops.length);
  }

  function addExercise(index: number, exerciseId: ExerciseId): void {
    setTargets(index, [
      ...(stops[index]?.targets ?? []),
      { exerciseId, target: FIRST_TARGET[modeOf(exerciseId)] },
    ]);
    setPicking(null);
  }

  async function save(draft: RunDraft): Promise<void> {
    if (needsAccount) return openSignIn();
    if (draft.visibility === 'shared' && !(await mayPublish(draft.stops))) return;
    if (!(await reportSave(saveDraft(draft, edited)))) return;
    allowLeaving();
    if (edited) goBack();
    else router.dismissTo({ pathname: '/races', params: { list: 'mine' } });
  }

  return (
    <DetailScreen
      testID="run-builder"
      title={t(edited ? 'builder.edit' : 'builder.new')}
      footer={
        <Button
          testID="save-run"
          label={t(needsAccount ? 'builder.signInToShare' : 'builder.save')}
          busy={formState.isSubmitting}
          onPress={() => void handleSubmit(save, () => toast(t('builder.incomplete'), 'caution'))()}
        />
      }
    >
      <FormField
        control={control}
        name="title"
        testID="run-name"
        label={t('builder.name')}
        placeholder={t('builder.namePlaceholder')}
      />
      <Section
        title={t('builder.stops')}
        action={
          <Text variant="smallStrong" color="textSoft" testID="builder-distance">
            {t('straightLine', { distance: formatDistance(courseDistanceM(stops), units) })}
          </Text>
        }
      >
        {note && <Notice testID="builder-note" message={note} />}
        {stops.length === 0 && (
          <Text color="muted">
            {t('builder.noStops', { min: RUN_LIMITS.minStops, max: RUN_LIMITS.maxStops })}
          </Text>
        )}
        {stops.map((stop, index) => (
          <StopCard
            key={index}
            stop={stop}
            index={index}
            equipment={equipmentAt(index)}
            error={errors?.[index]?.targets?.message}
            onTargets={(targets) => setTargets(index, targets)}
            onAddExercise={() => setPicking(index)}
            onMoveEarlier={() =>
              setStops([...stops.slice(0, index - 1), stop, stops[index - 1], ...stops.slice(index + 1)])
            }
            onRemove={() => setStops(stops.filter((_, at) => at !== index))}
          />
        ))}
        {stopsError && <Notice testID="stops-error" kind="fault" message={stopsError} />}
        {stops.length < RUN_LIMITS.maxStops && (
          <Button
            testID="add-stop"
            kind="secondary"
            icon="add"
            label={t('builder.addStop')}
            onPress={() => setPicking('station')}
          />
        )}
        {stops.length > 1 && <RouteDrawing stops={stops} />}
        {edited && courseKey(stops) !== courseKey(edited.stops) && <Notice message={t('builder.newBest')} />}
      </Section>
      <Section title={t('builder.who')}>
        <Segmented
          testID="visibility"
          options={VISIBILITIES.map((value) => ({ value, label: t(`visibility.${value}`) }))}
          value={visibility}
          onChange={setVisibility}
        />
        <Text variant="small" color="muted">
          {t(needsAccount ? 'share.needsAccount' : `builder.whoHint.${visibility}`)}
        </Text>
      </Section>
      {picking === 'station' && (
        <StationPicker after={stops.at(-1)} onPick={addStop} onClose={() => setPicking(null)} />
      )}
      {typeof picking === 'number' && focused && (
        <ExercisePicker
          equipment={equipmentAt(picking)}
          onPick={(exerciseId) => addExercise(picking, exerciseId)}
          onClose={() => setPicking(null)}
        />
      )}
    </DetailScreen>
  );
}
