/** Keeps the breakdown as a note, or carries the sentence into a conversation. */
import { useNavigation } from '@react-navigation/native';
import type { ExplainReply } from '@surayomi/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, useSheets, useShowToast } from '../../../components';
import { useSaveExplanation } from '../../../hooks/ai/assistant';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import type { Findings } from '../../../lib/ai/breakdown';

interface Props {
  phrase: ShownPhrase;
  findings?: Findings;
  answer?: ExplainReply;
}

export function ExplainActions({ phrase, findings, answer }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const showToast = useShowToast();
  const { data: noteId, isPending, mutate } = useSaveExplanation(phrase);

  function save(): void {
    if (findings && answer) {
      const headings = t('ai.explain.note', { returnObjects: true });
      mutate(
        { findings, answer, headings },
        { onSuccess: () => showToast(t('ai.explain.saved')) },
      );
    }
  }

  function openNote(): void {
    sheets.close();
    navigation.navigate('Note', { noteId });
  }

  function ask(): void {
    sheets.close();
    navigation.navigate('ChatThread', { sentence: phrase.content });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        look="quiet"
        label={t('ai.explain.ask')}
        onPress={ask}
        className="flex-1"
      />
      <Button
        look={noteId ? 'tinted' : 'solid'}
        label={t(noteId ? 'ai.explain.openNote' : 'ai.explain.save')}
        disabled={!findings || !answer}
        busy={isPending}
        onPress={noteId ? openNote : save}
        className="flex-1"
      />
    </View>
  );
}
