/** Sign in. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text variant="display">{t('common.appName')}</Text>
    </Screen>
  );
}
