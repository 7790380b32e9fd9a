/** Asks for one short name: of an author, a folder or a conversation. */
import { countCharacters } from '@surayomi/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { useT } from '../../i18n/wording';
import { cleanLine } from '../../lib/text/clean';
import type { InputHandle } from '../forms/Input';
import { TextField } from '../forms/TextField';
import { SheetBody } from './SheetBody';
import { SheetButtons } from './SheetButtons';
import { useSheets } from './SheetHost';
import { SLIDE_MS } from './SheetPanel';

interface Props {
  title: string;
  initialName?: string;
  maxLength: number;
  /** Gives back a message to refuse the name and keep the sheet open. */
  onSave: (name: string) => Promise<string | void>;
}

export function NameSheet({
  title,
  initialName = '',
  maxLength,
  onSave,
}: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const [typed, setTyped] = useState(initialName);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const input = useRef<InputHandle>(null);

  // With `autoFocus` the keyboard would push the sheet up while it is still sliding in.
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), SLIDE_MS);
    return () => clearTimeout(timer);
  }, []);

  async function trySaving(name: string): Promise<string | void> {
    if (name === '') {
      return t('common.nameMissing');
    }
    if (countCharacters(name) > maxLength) {
      return t('common.tooLong', { count: maxLength });
    }
    return onSave(name).catch(() => t('common.saveFailed'));
  }

  async function submit(): Promise<void> {
    setBusy(true);
    const refusal = await trySaving(cleanLine(typed));
    if (refusal) {
      setError(refusal);
      setBusy(false);
    } else {
      sheets.close();
    }
  }

  return (
    <SheetBody
      title={title}
      footer={
        <SheetButtons
          confirmLabel={t('common.save')}
          busy={busy}
          onConfirm={submit}
        />
      }
    >
      <TextField
        ref={input}
        label={t('common.name')}
        defaultValue={initialName}
        error={error}
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={busy ? undefined : submit}
      />
    </SheetBody>
  );
}
