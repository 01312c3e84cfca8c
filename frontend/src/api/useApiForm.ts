import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError, messageOf } from './failure';

export interface ApiForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'reset'
> {
  submit: () => void;
  busy: boolean;
  dirty: boolean;
  /** A failure that belongs to no field. */
  failure?: string;
}

/** A form checked by the contract's schema. The server's refusal lands beside the field that it names. */
export function useApiForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  send: (values: Values) => Promise<unknown>,
): ApiForm<Values> {
  const { control, reset, handleSubmit, setError, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const checkAndSend = handleSubmit(async (values) => {
    try {
      await send(values);
      reset(values);
    } catch (error) {
      const field = error instanceof ApiError && error.field && error.field in values ? error.field : 'root';
      setError(field as Path<Values>, { message: messageOf(error) });
    }
  });
  return {
    control,
    reset,
    submit: () => void (formState.isSubmitting || checkAndSend()),
    busy: formState.isSubmitting,
    dirty: formState.isDirty,
    failure: formState.errors.root?.message,
  };
}
