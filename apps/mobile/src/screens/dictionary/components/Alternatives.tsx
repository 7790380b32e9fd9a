/** "Not this word?": the other entries, and the shorter and longer matches, at the tapped spot. */
import type { Token } from '@surayomi/japanese';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  Button,
  guarded,
  Loaded,
  Segments,
  SheetBody,
  Text,
  useShowToast,
} from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import {
  useAlternatives,
  useChooseWord,
  type Alternative,
} from '../../../hooks/reading/wordChoices';
import { useT } from '../../../i18n/wording';

interface Props {
  phrase: ShownPhrase;
  current: Token;
  onDone: (chosen?: Token) => void;
}

export function Alternatives({ phrase, current, onDone }: Props): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  const alternatives = useAlternatives(phrase.content, current);
  const chooseWord = useChooseWord(phrase);
  const [throughout, setThroughout] = useState(false);

  function choose({ token, entry }: Alternative): void {
    function onSuccess(): void {
      showToast(
        t('dictionary.alternatives.changed', {
          word: entry?.headword ?? token.lemma,
        }),
      );
      onDone(token);
    }
    chooseWord.mutate({ token, throughout }, { onSuccess });
  }

  return (
    <SheetBody
      title={t('dictionary.alternatives.title')}
      footer={
        <Button
          look="quiet"
          size="small"
          label={t('common.cancel')}
          onPress={onDone}
        />
      }
    >
      <Segments
        label={t('dictionary.alternatives.scope')}
        options={[
          { value: false, label: t('dictionary.alternatives.here') },
          { value: true, label: t('dictionary.alternatives.throughout') },
        ]}
        value={throughout}
        onChange={setThroughout}
      />
      <Loaded query={alternatives}>
        {list => (
          <View>
            {list.length === 0 && (
              <Text tone="ink-soft">{t('dictionary.alternatives.none')}</Text>
            )}
            {list.map((alternative, at) => (
              <AlternativeRow
                key={at}
                {...alternative}
                onPress={() => choose(alternative)}
              />
            ))}
          </View>
        )}
      </Loaded>
    </SheetBody>
  );
}

function AlternativeRow({
  token,
  entry,
  onPress,
}: Alternative & { onPress: () => void }): ReactNode {
  const names = [
    ...new Set([entry?.headword ?? token.lemma, token.lemmaReading]),
  ].filter(name => name !== '' && name !== token.surface);
  return (
    <Pressable
      role="button"
      onPress={guarded(onPress)}
      className="min-h-14 justify-center border-b-hairline border-line py-2 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="heading">{token.surface}</Text>
        <Text tone="ink-faint">{names.join('・')}</Text>
      </View>
      {entry && (
        <Text tone="ink-soft" numberOfLines={1}>
          {entry.senses[0]?.glosses.join('; ')}
        </Text>
      )}
    </Pressable>
  );
}
