/** Undo and Redo. */
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { History } from '../../../lib/editing/history';

interface Props {
  history: History<unknown>;
  disabled: boolean;
  onPress: (way: 'undo' | 'redo') => void;
}

export function HistoryButtons({
  history,
  disabled,
  onPress,
}: Props): ReactNode {
  const t = useT();
  return (
    <>
      <IconButton
        repeats
        icon={Undo}
        label={t('common.undo')}
        disabled={disabled || history.past.length === 0}
        onPress={() => onPress('undo')}
      />
      <IconButton
        repeats
        icon={Redo}
        label={t('common.redo')}
        disabled={disabled || history.future.length === 0}
        onPress={() => onPress('redo')}
      />
    </>
  );
}
