import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_MOVE_M } from '@ows/core/contract/api/stations';
import { stationDraftSchema } from '@ows/core/contract/station';
import { type DescribedStation, FACT_IDS, stationChangesSchema } from '@ows/core/contract/stationChanges';
import { applyPatch } from '@ows/core/stations/changes';
import { distanceM } from '@ows/core/stations/geo';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { EquipmentChoice } from '../EquipmentGrid';
import { coordinatesOf } from '../words';
import { FactsFields } from './FactsFields';
import { PinPlacer } from './PinPlacer';

/** An empty field is null, since the form would put a field's first value back in place of undefined. */
const formSchema = stationDraftSchema.extend({ facts: stationChangesSchema.shape.facts.unwrap() });

interface Props<Saved> {
  stationId: string;
  isNew: boolean;
  initial: DescribedStation;
  /** A public station's pin stays near where it is. */
  limitsMove?: boolean;
  showsFacts?: boolean;
  pinFollowsAthlete?: boolean;
  saveLabel: string;
  /** Rejects to keep the form open, with what was typed. */
  save: (draft: DescribedStation) => Promise<Saved>;
  onSaved: (saved: Saved) => void;
  /** Who will see the result. */
  children: ReactNode;
}

/** A new station starts with its pin, and an edit with its details. */
export function StationForm<Saved>({
  stationId,
  isNew,
  initial,
  limitsMove = false,
  showsFacts = false,
  pinFollowsAthlete = false,
  saveLabel,
  save,
  onSaved,
  children,
}: Props<Saved>): ReactElement {
  const { t } = useTranslation('stations');
  const [step, setStep] = useState<'firstPin' | 'pin' | 'details'>(isNew ? 'firstPin' : 'details');
  const { control, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...initial,
      facts: Object.fromEntries(FACT_IDS.map((id) => [id, initial.facts?.[id] ?? null])),
    },
  });
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] });
  const isTooFar = limitsMove && distanceM(initial, { lat, lon }) > MAX_MOVE_M;
  const units = useSettings((settings) => settings.units);
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(
    ({ facts, ...draft }) =>
      save(applyPatch(draft, { facts })).then((saved) => {
        allowLeaving();
        onSaved(saved);
      }, reportFailure),
    () => toast(t('form.incomplete'), 'caution'),
  );

  if (step !== 'details') {
    return (
      <PinPlacer
        stationId={stationId}
        start={{ lat, lon }}
        followsAthlete={pinFollowsAthlete && step === 'firstPin'}
        onBack={step === 'firstPin' ? goBack : () => setStep('details')}
        onPlace={(position) => {
          setValue('lat', position.lat, { shouldDirty: true });
          setValue('lon', position.lon, { shouldDirty: true });
          setStep('details');
        }}
      />
    );
  }

  const types = stationDraftSchema.shape.type.options.map((value) => ({ value, label: t(`type.${value}`) }));
  return (
    <DetailScreen
      testID="station-form"
      title={t(isNew ? 'form.addTitle' : 'form.editTitle')}
      footer={
        <Button
          testID="save-station"
          label={saveLabel}
          busy={formState.isSubmitting}
          disabled={isTooFar || (!isNew && !formState.isDirty)}
          onPress={() => void submit()}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        testID="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        returnKeyType="done"
      />
      <Section title={t('form.type')}>
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Segmented testID="type" options={types} value={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
      <RowGroup>
        <ListRow
          testID="move-pin"
          icon="location"
          title={t('form.pin')}
          detail={coordinatesOf({ lat, lon })}
          onPress={() => setStep('pin')}
        />
      </RowGroup>
      {isTooFar && (
        <Notice
          testID="pin-too-far"
          kind="fault"
          message={t('form.tooFar', { distance: formatDistance(MAX_MOVE_M, units) })}
        />
      )}
      {children}
      <Controller
        control={control}
        name="facts"
        render={({ field }) => (
          <FactsFields
            value={field.value}
            onChange={field.onChange}
            errorOf={(id) => formState.errors.facts?.[id]?.message}
            startsOpen={showsFacts}
          />
        )}
      />
      <Section title={t('equipment.title')}>
        <Controller
          control={control}
          name="equipment"
          render={({ field }) => (
            <EquipmentChoice testID="has" value={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
    </DetailScreen>
  );
}
