/** Apple's button, with how the sign-in that it starts is going. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../components';
import type { AppleSignIn } from '../../../device/appleSignIn';
import { useAppleSignIn } from '../../../hooks/account/account';
import { useT } from '../../../i18n/wording';
import { useScheme } from '../../../theme/palette';
import { describeFailure } from '../describeFailure';

export function AppleOption({ apple }: { apple: AppleSignIn }): ReactNode {
  const t = useT();
  const scheme = useScheme();
  const { mutate, isPending, error } = useAppleSignIn(apple);
  return (
    <>
      {error && <Notice look="error" message={describeFailure(t, error)} />}
      <View
        aria-busy={isPending}
        className={isPending ? 'opacity-50' : 'opacity-100'}
      >
        <apple.Button scheme={scheme} onPress={() => isPending || mutate()} />
      </View>
    </>
  );
}
