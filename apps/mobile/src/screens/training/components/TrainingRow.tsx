/** One numbered phrase. Outside the range it is only a faint line. */
import clsx from 'clsx';
import { memo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  guarded,
  PhraseText,
  Text,
  useIsShortScreen,
} from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { isTimed } from '../../../lib/media/time';
import type { ShownToken } from '../../../lib/reading/shownToken';
import { usePreferences } from '../../../store/preferences';
import { useLookUp } from '../../dictionary/useLookUp';

/** On a short screen, so that the whole of a phrase shows while it is repeated. */
const SMALLER = 0.8;
const SMALLEST = 16;

interface Props {
  phrase: ShownPhrase;
  current: boolean;
  inRange: boolean;
  hidden: boolean;
  onLookUp: () => void;
  onMenu: (index: number) => void;
}

export const TrainingRow = memo(function TrainingRow(props: Props): ReactNode {
  const t = useT();
  const { phrase, current, inRange, onMenu } = props;
  return (
    <View
      testID={current ? 'current-phrase' : undefined}
      className={clsx(
        'flex-row items-start border-b-hairline border-line pl-1 pr-4',
        current ? 'bg-accent-tint' : 'bg-page',
      )}
    >
      <Pressable
        role="button"
        aria-label={t('training.phrase', { phrase: phrase.index + 1 })}
        onPress={() => onMenu(phrase.index)}
        className="min-h-11 min-w-11 items-center justify-center self-stretch px-2 active:opacity-60"
      >
        <View
          className={clsx(
            'min-h-6 min-w-6 items-center justify-center rounded-full px-1.5',
            current ? 'bg-ink' : inRange ? 'bg-fill' : 'bg-page',
          )}
        >
          <Text
            variant="caption"
            weight="bold"
            tone={current ? 'page' : 'ink-faint'}
          >
            {phrase.index + 1}
          </Text>
        </View>
      </Pressable>
      <View className="min-h-11 flex-1 justify-center py-2.5">
        <Wording {...props} />
        {inRange && !isTimed(phrase) && (
          <Text variant="caption" tone="ink-faint" className="pt-1">
            {t('training.noTiming')}
          </Text>
        )}
      </View>
    </View>
  );
});

function Wording({ phrase, inRange, hidden, onLookUp }: Props): ReactNode {
  const t = useT();
  const [{ textSize, furigana }] = usePreferences();
  const short = useIsShortScreen();
  const lookUp = useLookUp();
  // By id, since the list hands this row on to other phrases.
  const [revealedId, setRevealedId] = useState<string>();
  if (!hidden && revealedId) {
    setRevealedId(undefined);
  }

  function openWord(token: ShownToken): void {
    onLookUp();
    lookUp(token, phrase);
  }

  if (hidden && revealedId !== phrase.id) {
    return (
      <Pressable
        role="button"
        onPress={guarded(() => setRevealedId(phrase.id))}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Text tone="ink-faint">{t('training.reveal')}</Text>
      </Pressable>
    );
  }
  return inRange ? (
    <PhraseText
      tokens={phrase.tokens}
      size={
        short ? Math.max(SMALLEST, Math.round(textSize * SMALLER)) : textSize
      }
      furigana={furigana}
      onPressToken={openWord}
    />
  ) : (
    <Text variant="prose" tone="ink-faint" numberOfLines={1}>
      {phrase.content}
    </Text>
  );
}
