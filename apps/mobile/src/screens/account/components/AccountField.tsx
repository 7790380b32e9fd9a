/** A field of an account form, with the keypad, autofill and error that suit what it holds. */
import { accountLimits } from '@surayomi/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';

import { IconButton, TextField } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { AccountForm } from '../useAccountForm';

const kinds = {
  // Password managers pair a password with the field marked as the user name.
  email: { inputMode: 'email', autoComplete: 'username' },
  password: { autoComplete: 'current-password' },
  newPassword: { autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const;

interface Props<Values extends FieldValues> {
  form: AccountForm<Values>;
  name: Path<Values>;
  kind: keyof typeof kinds;
  label?: string;
  /** Where the return key leads. Without one, it submits. */
  next?: Path<Values>;
}

export function AccountField<Values extends FieldValues>({
  form,
  name,
  kind,
  label,
  next,
}: Props<Values>): ReactNode {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name });
  const [revealed, setRevealed] = useState(false);
  const { error } = fieldState;
  const isSecret = kind === 'password' || kind === 'newPassword';
  const hints: Partial<Record<typeof kind, string>> = {
    newPassword: t('account.passwordHint', accountLimits),
    code: t('account.code.hint', accountLimits),
  };

  return (
    <TextField
      {...kinds[kind]}
      latin
      ref={field.ref}
      label={label ?? t(`account.fields.${kind}`)}
      hint={hints[kind]}
      error={
        error?.type === 'server'
          ? error.message
          : error && t(`account.invalid.${kind}`, accountLimits)
      }
      defaultValue={field.value}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={isSecret && !revealed}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onChangeText={typed =>
        field.onChange(kind === 'code' ? typed.replace(/\s/g, '') : typed)
      }
      onSubmitEditing={next ? () => form.focus(next) : form.submit}
      trailing={
        isSecret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(
              revealed ? 'account.hidePassword' : 'account.showPassword',
            )}
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
    />
  );
}
