/** Where a message is written and sent, with the reason when it could not be. */
import { countCharacters, limits } from '@surayomi/contract';
import clsx from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Glyph,
  Input,
  Notice,
  Springy,
  type InputHandle,
} from '../../../components';
import type { Outbox, OutboxState } from '../../../hooks/ai/chat';
import { useT } from '../../../i18n/wording';
import { FailureNotice } from '../../assistant/components/FailureNotice';

interface Props extends Pick<OutboxState, 'failure'> {
  outbox: Outbox;
  /** What the field starts with when there is no draft. */
  opening: string;
}

export function Composer({ outbox, opening, failure }: Props): ReactNode {
  const t = useT();
  const input = useRef<InputHandle>(null);
  const [typed, setTyped] = useState(() => outbox.draft() || opening);
  const message = typed.trim();
  const tooLong = countCharacters(message) > limits.chatMessageLength;
  const canSend = message !== '' && !tooLong;

  function type(text: string): void {
    setTyped(text);
    outbox.setDraft(text);
  }

  function send(): void {
    if (canSend) {
      input.current?.clear();
      type('');
      outbox.send(message);
    }
  }

  return (
    <View className="gap-2 border-t-hairline border-line px-3 py-2">
      {failure && <FailureNotice failure={failure} onRetry={send} />}
      {tooLong && (
        <Notice
          look="error"
          message={t('common.tooLong', { count: limits.chatMessageLength })}
        />
      )}
      <View className="flex-row items-end gap-2">
        <Input
          ref={input}
          multiline
          label={t('chat.message')}
          placeholder={t('chat.placeholder')}
          defaultValue={typed}
          onChangeText={type}
          className="max-h-36 min-h-11 flex-1 rounded-[22px] bg-fill px-4 py-2.5"
        />
        <Springy aria-label={t('chat.send')} disabled={!canSend} onPress={send}>
          <View
            className={clsx(
              'size-11 items-center justify-center rounded-full',
              canSend ? 'bg-accent' : 'bg-fill',
            )}
          >
            <Glyph icon={ArrowUp} tone={canSend ? 'on-accent' : 'ink-faint'} />
          </View>
        </Springy>
      </View>
    </View>
  );
}
