/** One typed line of the details form. */
import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '../../../components';
import type { DetailsControl } from '../useDetailsForm';

interface Props extends ComponentProps<typeof TextField> {
  control: DetailsControl;
  name: 'title' | 'authorName' | 'newTags';
}

export function DetailsInput({ control, name, ...input }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      defaultValue={field.value}
      error={fieldState.error?.message}
      enterKeyHint="done"
      onChangeText={field.onChange}
      {...input}
    />
  );
}
