/** An entry's meanings, numbered, with the part of speech named wherever it changes. */
import { Fragment, memo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components';
import type { DictEntry } from '../../../hooks/reading/lookup';
import { useT } from '../../../i18n/wording';

const FIRST_SENSES = 4;

export const Senses = memo(function Senses({
  senses,
}: Pick<DictEntry, 'senses'>): ReactNode {
  const t = useT();
  const [opened, setOpened] = useState(false);
  const expanded = opened || senses.length <= FIRST_SENSES + 1;
  const shown = expanded ? senses : senses.slice(0, FIRST_SENSES);

  /** A code without words of its own, such as `v5m`, takes its family's. */
  function inWords(codes: string[]): string {
    const names = codes.map(code => {
      const family = /^(v\d|adj)/.exec(code)?.[0];
      return t([`dictionary.codes.${code}`, `dictionary.codes.${family}`], {
        defaultValue: '',
      });
    });
    return [...new Set(names.filter(Boolean))].join(', ');
  }

  const partsOfSpeech = shown.map(sense => inWords(sense.pos));
  return (
    <View className="gap-1">
      {shown.map((sense, at) => {
        const usage = inWords(sense.tags);
        const newPart =
          partsOfSpeech[at] !== '' &&
          partsOfSpeech[at] !== partsOfSpeech[at - 1];
        return (
          <Fragment key={at}>
            {newPart && (
              <Text
                japanese
                variant="caption"
                tone="ink-faint"
                className="-mb-0.5 pt-1.5"
              >
                {partsOfSpeech[at]}
              </Text>
            )}
            <View className="flex-row">
              {senses.length > 1 && (
                <Text variant="prose" tone="ink-faint" className="min-w-6">
                  {at + 1}
                </Text>
              )}
              <Text variant="prose" className="flex-1">
                {sense.glosses.join('; ')}
                {usage !== '' && <Text tone="ink-faint">{` · ${usage}`}</Text>}
              </Text>
            </View>
          </Fragment>
        );
      })}
      {!expanded && (
        <Pressable
          role="button"
          onPress={() => setOpened(true)}
          className="-mb-3 min-h-11 justify-center pl-6 active:opacity-60"
        >
          <Text variant="label" tone="ink-soft">
            {t('dictionary.moreSenses', {
              count: senses.length - FIRST_SENSES,
            })}
          </Text>
        </Pressable>
      )}
    </View>
  );
});
