import { zodResolver } from '@hookform/resolvers/zod';
import { stationDraftSchema, type StationDraft } from '@ows/core/contract/station';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { EquipmentChoice } from '../EquipmentGrid';
import { coordinatesOf } from '../words';
import { PinPlacer } from './PinPlacer';

interface Props {
  stationId: string;
  isNew: boolean;
  initial: StationDraft;
  pinFollowsAthlete?: boolean;
  saveLabel: string;
  /** Rejects to keep the form open, with what was typed. */
  save: (draft: StationDraft) => Promise<unknown>;
  onSaved: () => void;
  /** Who will see the result. */
  children: ReactNode;
}

/** A new station starts with its pin, and an edit with its details. */
export function StationForm({
  stationId,
  isNew,
  initial,
  pinFollowsAthlete = false,
  saveLabel,
  save,
  onSaved,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('stations');
  const [step, setStep] = useState<'firstPin' | 'pin' | 'details'>(isNew ? 'firstPin' : 'details');
  const { control, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(stationDraftSchema),
    defaultValues: initial,
  });
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit((draft) =>
    save(draft).then(() => {
      allowLeaving();
      onSaved();
    }, reportFailure),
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
          disabled={!isNew && !formState.isDirty}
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
      {children}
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
