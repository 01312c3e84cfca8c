import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import type { ApiForm } from '@/api/useApiForm';

interface FieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
}

export function NameField<Values extends FieldValues>({ form, name }: FieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormField
      testID="display-name"
      control={form.control}
      name={name}
      label={t('fields.displayName')}
      hint={t('fields.displayNameHint')}
      autoComplete="nickname"
      autoCorrect={false}
      onSubmitEditing={form.submit}
    />
  );
}

export function EmailField<Values extends FieldValues>({ form, name }: FieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormField
      testID="email"
      control={form.control}
      name={name}
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
    />
  );
}

interface PasswordProps {
  label: string;
  /** A password being chosen, which a password manager offers to make up and save. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  form,
  name,
  label,
  isNew,
}: FieldProps<Values> & PasswordProps): ReactElement {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      testID={name}
      control={form.control}
      name={name}
      label={label}
      hint={isNew ? t('fields.passwordHint') : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
      trailing={
        <IconButton
          testID={`${name}-reveal`}
          icon={shown ? 'eye-off' : 'eye'}
          color="muted"
          label={t(shown ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

type Submission = Pick<ApiForm<FieldValues>, 'submit' | 'busy' | 'failure'>;

/** A failure shows above the button, where the athlete has just tapped. */
export function SubmitFooter({ form, label }: { form: Submission; label: string }): ReactElement {
  return (
    <>
      {form.failure ? <Notice testID="form-failure" kind="fault" message={form.failure} /> : null}
      <Button testID="submit" label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}

interface FormScreenProps {
  testID: string;
  title: string;
  submitLabel: string;
  form: Submission;
  onBack?: () => void;
  children: ReactNode;
}

export function FormScreen({ form, submitLabel, ...screen }: FormScreenProps): ReactElement {
  return <DetailScreen footer={<SubmitFooter form={form} label={submitLabel} />} {...screen} />;
}
