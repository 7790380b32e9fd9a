/** Vocabulary: the search and the menu, the filtered words, and the bar for those selected. */
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { IconButton, SearchField, useSheets } from '../../../components';
import { useText } from '../../../hooks/reading/reading';
import { useTally } from '../../../hooks/study/tallies';
import { useWordSearch } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import type { ListView } from '../useListView';
import { useSelection } from '../useSelection';
import { SelectionBar } from './SelectionBar';
import { VocabularyControls } from './VocabularyControls';
import { VocabularyList } from './VocabularyList';
import { VocabularyMenu } from './VocabularyMenu';

export function Vocabulary({ view }: { view: ListView }): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const selection = useSelection();

  const text = useText(view.textId ?? '').data;
  // The filter goes when its text is deleted.
  const textId = text === null ? undefined : view.textId;
  const filter = { status: view.status, textId };
  const tally = useTally({ deck: 'words', textId }).data;
  const search = useWordSearch(filter);

  const selecting = Boolean(selection.ticked);
  const searching = Boolean(search.found.data);
  const controls = useMemo(
    () =>
      tally && (tally.all > 0 || textId) ? (
        <VocabularyControls
          view={view}
          textId={textId}
          text={text ?? undefined}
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
        <View className="flex-1">
          <SearchField
            label={t('study.words.search')}
            placeholder={t('study.words.searchHint')}
            onSearch={search.onSearch}
          />
        </View>
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          onPress={openMenu}
        />
      </View>
      <VocabularyList
        view={{ ...view, textId }}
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
