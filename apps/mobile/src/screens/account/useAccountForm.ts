/** A form that is checked by the server's own schema, and then sent to it. */
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '../../api/apiError';
import { useT } from '../../i18n/wording';
import { describeFailure } from './describeFailure';

interface Options<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  send(values: Values): Promise<unknown>;
  /** The field beside which each refusal shows. Other failures concern the whole form. */
  blame?: Partial<Record<ApiErrorCode, Path<Values>>>;
}

export interface Submission {
  submit(): void;
  busy: boolean;
  failure: string | undefined;
}

export interface AccountForm<Values extends FieldValues> extends Submission {
  control: Control<Values>;
  focus(name: Path<Values>): void;
  values(): Values;
}

export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  send,
  blame = {},
}: Options<Values>): AccountForm<Values> {
  const t = useT();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting, errors } = form.formState;

  const submit = form.handleSubmit(values =>
    send(values).catch((error: unknown) => {
      const field = error instanceof ApiError ? blame[error.code] : undefined;
      const message = describeFailure(t, error);
      form.setError(field ?? 'root', { type: 'server', message });
    }),
  );

  return {
    control: form.control,
    focus: form.setFocus,
    values: form.getValues,
    busy: isSubmitting,
    failure: errors.root?.message,
    submit() {
      if (!isSubmitting) {
        submit();
      }
    },
  };
}
