/** A word worth learning. A tap opens it, and its tick says that it is known already. */
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';

import { IconButton, Text, WordRow } from '../../../components';
import type { PlanRow } from '../../../hooks/level/overview';
import { useT } from '../../../i18n/wording';
import { useMarkWithUndo } from '../../study/useMarkWithUndo';

export function PlanWord({
  word,
  inBrief,
  textId,
}: PlanRow & { textId?: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { mark } = useMarkWithUndo(textId);
  const { lemma, reading, status, count, textCount } = word;
  const notes = [
    status === 'learning' && t('common.status.learning'),
    t('study.timesInBrief', { count }),
    textCount !== undefined && t('common.texts', { count: textCount }),
  ];
  return (
    <WordRow
      {...inBrief}
      trailing={
        <Text variant="caption" tone="ink-faint" className="text-right">
          {notes.filter(Boolean).join('\n')}
        </Text>
      }
      action={
        <IconButton
          icon={Circle}
          tone="ink-faint"
          label={t('overview.know', { word: inBrief.headword })}
          onPress={() => mark([word], 'known')}
        />
      }
      onPress={() => navigation.navigate('Word', { lemma, reading })}
    />
  );
}
