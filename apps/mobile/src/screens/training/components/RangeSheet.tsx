/** Chooses the phrase range by number, showing the phrase at each end. */
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Notice,
  SheetBody,
  Text,
  TextField,
  useSheets,
} from '../../../components';
import {
  PHRASES_PER_PAGE,
  usePhraseWindow,
} from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import {
  isPhraseNumber,
  rangeProblem,
  type Range,
} from '../../../lib/training/settings';
import type { TrainingSource } from '../useTraining';

interface Props {
  source: TrainingSource;
  range: Range;
  onSet: (range: Range) => void;
}

export function RangeSheet({
  source: { text, cues },
  range,
  onSet,
}: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const [typed, setTyped] = useState(range);
  const total = text.phraseCount;
  const problem = rangeProblem(typed, total, cues);

  function set(chosen: Range): void {
    sheets.close();
    onSet(chosen);
  }

  return (
    <SheetBody
      title={t('training.range.title')}
      footer={
        <View className="flex-row gap-2">
          <Button
            look="quiet"
            label={t('training.range.all')}
            onPress={() => set({ start: 1, end: total })}
          />
          <Button
            label={t('training.range.apply')}
            disabled={problem !== null}
            onPress={() => set(typed)}
            className="flex-1"
          />
        </View>
      }
    >
      <View className="flex-row gap-3">
        {(['start', 'end'] as const).map(edge => (
          <View key={edge} className="flex-1 gap-2">
            <TextField
              label={t(`training.range.${edge}`)}
              latin
              inputMode="numeric"
              selectTextOnFocus
              defaultValue={`${range[edge]}`}
              // A Japanese keyboard may give full-width digits.
              onChangeText={digits =>
                setTyped({ ...typed, [edge]: Number(digits.normalize('NFKC')) })
              }
            />
            <View className="min-h-11">
              {isPhraseNumber(typed[edge], total) && (
                <Excerpt textId={text.id} index={typed[edge] - 1} />
              )}
            </View>
          </View>
        ))}
      </View>
      {problem && (
        <Notice
          look="error"
          message={t(`training.range.${problem}`, { total })}
        />
      )}
    </SheetBody>
  );
}

function Excerpt({
  textId,
  index,
}: {
  textId: string;
  index: number;
}): ReactNode {
  const { byIndex } = usePhraseWindow(
    textId,
    Math.floor(index / PHRASES_PER_PAGE),
  );
  return (
    <Text tone="ink-soft" numberOfLines={2}>
      {byIndex.get(index)?.content}
    </Text>
  );
}
