/** All of the learner's notes, with their search and folders. */
import { useMemo, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { SearchField } from '../../components';
import type { Query } from '../../hooks/local';
import {
  useNotes,
  useSearchableNotes,
  type NoteSummary,
  type SearchableNote,
} from '../../hooks/notebook/notes';
import type { PagedQuery } from '../../hooks/paged';
import { useT } from '../../i18n/wording';
import { findNotes } from '../../lib/notebook/note';
import { FolderBar, type FolderChoice } from './components/FolderBar';
import { NoteList } from './components/NoteList';

export function NotesPane(choice: FolderChoice): ReactNode {
  const [searching, setSearching] = useState(false);
  return (
    <Searchable
      {...choice}
      listed={useNotes({ folder: choice.chosen?.name })}
      searchable={useSearchableNotes(searching)}
      onSearching={setSearching}
    />
  );
}

interface Props extends FolderChoice {
  listed: PagedQuery<NoteSummary>;
  searchable: Query<SearchableNote[]>;
  onSearching: (searching: boolean) => void;
}

/** Apart, so that a keystroke runs neither query's hooks. */
function Searchable({
  listed,
  searchable: { data: all, isError, refetch },
  onSearching,
  ...choice
}: Props): ReactNode {
  const t = useT();
  const folder = choice.chosen?.name;
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => all && findNotes(all, query, folder),
    [all, query, folder],
  );
  // The notes are read while the keyboard rises.
  const onFocus = useLatestCallback(() => onSearching(true));
  const onBlur = useLatestCallback(() => onSearching(query !== ''));
  const onSearch = useLatestCallback((typed: string) => {
    onSearching(true);
    setQuery(typed);
  });
  const hasControls =
    query !== '' || choice.folders.length > 0 || listed.data?.length !== 0;

  return (
    <>
      {hasControls && (
        <>
          <SearchField
            label={t('notes.search')}
            className="mx-4 mb-1 mt-3"
            {...{ onFocus, onBlur, onSearch }}
          />
          <FolderBar {...choice} />
        </>
      )}
      <NoteList
        notes={query ? { data: found, isError, refetch } : listed}
        folder={folder}
        query={query}
      />
    </>
  );
}
