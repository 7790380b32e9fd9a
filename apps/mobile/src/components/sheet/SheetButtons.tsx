/** Cancel beside a wider confirming button. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '../../i18n/wording';
import { Button } from '../buttons/Button';
import { useSheets } from './SheetHost';

interface Props {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
}

export function SheetButtons({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
}: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  return (
    <View className="flex-row gap-2">
      <Button
        look="quiet"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheets.close}
        className="min-w-[33%] shrink"
      />
      <Button
        look={destructive ? 'danger' : 'solid'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
        className="flex-1"
      />
    </View>
  );
}
