/** A form's main button, under whatever kept the form from going through. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Notice } from '../../../components';
import type { Submission } from '../useAccountForm';

interface Props {
  form: Submission;
  label: string;
  /** Lesser buttons to show beneath it. */
  children?: ReactNode;
}

export function SubmitButton({ form, label, children }: Props): ReactNode {
  return (
    <>
      {form.failure ? <Notice look="error" message={form.failure} /> : null}
      <View className="gap-1 pt-1">
        <Button label={label} busy={form.busy} onPress={form.submit} />
        {children}
      </View>
    </>
  );
}
