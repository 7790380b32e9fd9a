/** Says why the AI gave no answer. */
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Notice } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { AiFailure } from '../../../services/ai/failure';

interface Props {
  failure: AiFailure;
  onRetry: () => void;
}

export function FailureNotice({ failure, onRetry }: Props): ReactNode {
  const t = useT();
  const retry = { label: t('ai.retry'), onPress: onRetry };
  return (
    <Notice
      message={t(`ai.failures.${failure}`)}
      look={failure === 'noAnswer' ? 'error' : 'plain'}
      icon={failure === 'offline' ? WifiOff : undefined}
      action={failure === 'noModel' ? undefined : retry}
    />
  );
}
