/** Asks how far to shift timings, which way, and from which phrase on. */
import { useState, type ReactNode } from 'react';

import {
  Segments,
  SheetBody,
  SheetButtons,
  TextField,
  useSheets,
  useShowToast,
} from '../../../components';
import { useT } from '../../../i18n/wording';
import type { DraftPhrase } from '../../../lib/editing/draft';
import { parseTime } from '../../../lib/editing/timeText';
import { firstShiftedOut, type Shift } from '../../../lib/editing/timings';

export interface ShiftTask {
  phrases: readonly DraftPhrase[];
  selected: number;
  onShift: (shift: Shift) => void;
}

export function ShiftSheet({
  phrases,
  selected,
  onShift,
}: ShiftTask): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const showToast = useShowToast();
  const [sign, setSign] = useState(-1);
  const [seconds, setSeconds] = useState('');
  const [fromIndex, setFromIndex] = useState(0);
  const [error, setError] = useState<string>();

  function submit(): void {
    const ms = parseTime(seconds);
    if (!ms) {
      return setError(t('editor.shift.unreadable'));
    }
    const shift = { fromIndex, byMs: sign * ms };
    const lost = firstShiftedOut(phrases, shift);
    if (lost >= 0) {
      return setError(t('editor.shift.tooEarly', { phrase: lost + 1 }));
    }
    sheets.close();
    onShift(shift);
    showToast(t('editor.shift.done'));
  }

  return (
    <SheetBody
      title={t('editor.shift.title')}
      footer={
        <SheetButtons
          confirmLabel={t('editor.shift.apply')}
          onConfirm={submit}
        />
      }
    >
      {selected > 0 && (
        <Segments
          label={t('editor.shift.scope')}
          options={[
            { value: 0, label: t('editor.shift.all') },
            {
              value: selected,
              label: t('editor.shift.from', { phrase: selected + 1 }),
            },
          ]}
          value={fromIndex}
          onChange={setFromIndex}
        />
      )}
      <Segments
        label={t('editor.shift.direction')}
        options={[
          { value: -1, label: t('editor.shift.earlier') },
          { value: 1, label: t('editor.shift.later') },
        ]}
        value={sign}
        onChange={setSign}
      />
      <TextField
        label={t('editor.shift.seconds')}
        latin
        inputMode="decimal"
        hint={t('editor.shift.hint')}
        error={error}
        onChangeText={setSeconds}
        onSubmitEditing={submit}
      />
    </SheetBody>
  );
}
