/** Gives the selected words a status. */
import { statuses, type Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text, useClearOfToast } from '../../../components';
import { useReadAllWords } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import type { VocabularyFilter } from '../../../lib/review/scope';
import { useMarkWithUndo } from '../useMarkWithUndo';
import type { Selection } from '../useSelection';

interface Props {
  selection: Selection;
  filter: VocabularyFilter;
  /** During a search, "Select all" adds only these. */
  found?: readonly Word[];
}

export function SelectionBar({ selection, filter, found }: Props): ReactNode {
  const t = useT();
  const { mark, pending } = useMarkWithUndo(filter.textId);
  const readAll = useReadAllWords();
  const count = selection.ticked?.size ?? 0;
  useClearOfToast();

  function selectAll(): void {
    if (found) {
      selection.select(found);
    } else {
      readAll.mutate(filter, { onSuccess: selection.select });
    }
  }

  async function markAs(status: Status): Promise<void> {
    if (await mark([...(selection.ticked?.values() ?? [])], status)) {
      selection.end();
    }
  }

  return (
    <View className="border-t-hairline border-line pb-3">
      <View className="flex-row items-center pl-1.5">
        <IconButton
          icon={X}
          label={t('common.cancel')}
          onPress={selection.end}
        />
        <Text variant="label" aria-live="polite" className="flex-1">
          {t('study.words.selected', { count })}
        </Text>
        <Button
          look="bare"
          size="small"
          label={t('study.words.selectAll')}
          busy={readAll.isPending}
          onPress={selectAll}
        />
      </View>
      <View className="flex-row gap-1.5 px-4">
        {statuses.map(status => (
          <Button
            key={status}
            look="quiet"
            size="small"
            label={t(`common.status.${status}`)}
            disabled={count === 0}
            busy={pending === status}
            onPress={() => markAs(status)}
            className="shrink grow"
          />
        ))}
      </View>
    </View>
  );
}
