/** Vocabulary: the search and the menu, the filtered words, and the bar for those selected. */
import type { Word } from '@surayomi/japanese';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { IconButton, SearchField, useSheets } from '../../../components';
import { useText, type TextSummary } from '../../../hooks/reading/reading';
import { useTally, type Tally } from '../../../hooks/study/tallies';
import { useVocabulary, useWordSearch } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import type { ListView } from '../useListView';
import { useMarkWithUndo } from '../useMarkWithUndo';
import { useSelection } from '../useSelection';
import { SelectionBar } from './SelectionBar';
import { VocabularyControls } from './VocabularyControls';
import { VocabularyList, type VocabularyListProps } from './VocabularyList';
import { VocabularyMenu } from './VocabularyMenu';

export function Vocabulary({ view }: { view: ListView }): ReactNode {
  const text = useText(view.textId ?? '').data;
  // The filter goes when its text is deleted.
  const textId = text === null ? undefined : view.textId;
  const { mark } = useMarkWithUndo();
  return (
    <Searchable
      view={useMemo(() => ({ ...view, textId }), [view, textId])}
      text={text ?? undefined}
      tally={useTally({ deck: 'words', textId }).data}
      words={useVocabulary({ status: view.status, textId }, view.sort)}
      onAdd={useLatestCallback((word: Word) => mark([word], 'learning'))}
    />
  );
}

interface Props extends Pick<VocabularyListProps, 'view' | 'words' | 'onAdd'> {
  text: TextSummary | undefined;
  tally: Tally | undefined;
}

/** Apart, so that a keystroke runs none of the other queries' hooks. */
function Searchable({ view, text, tally, ...list }: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const selection = useSelection();
  const { status, textId } = view;
  const filter = { status, textId };
  const search = useWordSearch(filter);

  const selecting = Boolean(selection.ticked);
  const searching = Boolean(search.found.data);
  const controls = useMemo(
    () =>
      tally && (tally.all > 0 || textId) ? (
        <VocabularyControls
          view={view}
          text={text}
          tally={tally}
          selecting={selecting}
          searching={searching}
        />
      ) : null,
    [view, textId, text, tally, selecting, searching],
  );

  const openMenu = useLatestCallback(() => {
    sheets.show(
      <VocabularyMenu
        filter={filter}
        count={tally?.[view.status ?? 'all'] ?? 0}
        onSelect={() => selection.select([])}
      />,
    );
  });

  return (
    <>
      <View className="flex-row items-center gap-1 pb-1.5 pl-4 pr-1.5 pt-3">
        <SearchField
          label={t('study.words.search')}
          placeholder={t('study.words.searchHint')}
          onSearch={search.onSearch}
          className="flex-1"
        />
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          onPress={openMenu}
        />
      </View>
      <VocabularyList
        {...list}
        view={view}
        search={search}
        selection={selection}
        header={controls}
      />
      {selection.ticked && (
        <SelectionBar
          selection={selection}
          filter={filter}
          found={search.found.data?.own}
        />
      )}
    </>
  );
}
