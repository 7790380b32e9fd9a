/** A past marking, with the way to undo it. */
import type { ReactNode } from 'react';

import { Button, Row, useConfirm } from '../../../components';
import type { Marking } from '../../../hooks/level/markings';
import { useToday } from '../../../hooks/today';
import { useT } from '../../../i18n/wording';
import { shortTime } from '../../../lib/dates';
import { useTakeBack } from '../useTakeBack';

export function MarkingRow({ marking }: { marking: Marking }): ReactNode {
  const t = useT();
  const today = useToday();
  const confirm = useConfirm();
  const { takeBack, busy } = useTakeBack();
  const name = marking.subject ?? t(`level.markings.${marking.kind}`);
  const marked = t(`level.markings.${marking.status}`, {
    count: marking.wordCount,
  });

  async function undo(): Promise<void> {
    const confirmed = await confirm({
      title: t('level.markings.undoQuestion', { name }),
      message: t('level.markings.undoMessage'),
      confirmLabel: t('common.undo'),
    });
    if (confirmed) {
      await takeBack(marking);
    }
  }

  return (
    <Row
      title={name}
      subtitle={`${marked} · ${shortTime(marking.markedAt, today)}`}
      trailing={
        <Button
          look="quiet"
          size="small"
          label={t('common.undo')}
          busy={busy}
          onPress={undo}
        />
      }
    />
  );
}
