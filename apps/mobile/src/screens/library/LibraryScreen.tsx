/** Library, the home screen. */
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentProps, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { IconButton, Loaded, Screen, SearchHeader } from '../../components';
import { useTexts } from '../../hooks/library/texts';
import type { Query } from '../../hooks/local';
import type { TextSummary } from '../../hooks/reading/reading';
import { useWordsKnownAndDue } from '../../hooks/study/tallies';
import { useT } from '../../i18n/wording';
import { FirstSyncProgress } from '../account/FirstSyncProgress';
import { LibraryOverview } from './components/LibraryOverview';
import { TextList } from './components/TextList';

export function LibraryScreen(): ReactNode {
  const t = useT();
  // Asked for first, so that the list never draws without it and then jumps.
  const words = useWordsKnownAndDue().data;
  const library = useTexts();
  const [searching, setSearching] = useState(false);

  return (
    <Screen
      title={searching ? undefined : t('common.tabs.library')}
      actions={
        <Actions
          hasTexts={Boolean(library.data?.length)}
          onSearch={() => setSearching(true)}
        />
      }
    >
      <Searchable
        {...{ library, words, searching }}
        onClose={() => setSearching(false)}
      />
    </Screen>
  );
}

interface SearchableProps extends Pick<
  ComponentProps<typeof LibraryOverview>,
  'words'
> {
  library: Query<TextSummary[]>;
  searching: boolean;
  onClose: () => void;
}

/** Apart, so that a keystroke draws only the list again. */
function Searchable({
  library,
  words,
  searching,
  onClose,
}: SearchableProps): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  const close = useLatestCallback(() => {
    setQuery('');
    onClose();
  });

  return (
    <>
      {searching && (
        <SearchHeader
          label={t('library.search.label')}
          onSearch={setQuery}
          onCancel={close}
        />
      )}
      <FirstSyncProgress />
      <Loaded query={library}>
        {texts => (
          <TextList
            texts={texts}
            query={searching ? query : null}
            overview={<LibraryOverview texts={texts} words={words} />}
          />
        )}
      </Loaded>
    </>
  );
}

interface ActionsProps {
  hasTexts: boolean;
  onSearch: () => void;
}

function Actions({ hasTexts, onSearch }: ActionsProps): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <>
      {hasTexts && (
        <IconButton
          icon={Search}
          label={t('library.search.open')}
          onPress={onSearch}
        />
      )}
      <IconButton
        icon={Users}
        label={t('authors.title')}
        onPress={() => navigation.navigate('Authors')}
      />
      <IconButton
        icon={Trophy}
        label={t('library.achievements')}
        onPress={() => navigation.navigate('Achievements', {})}
      />
      {hasTexts && (
        <IconButton
          tone="accent"
          icon={Plus}
          label={t('common.add')}
          onPress={() => navigation.navigate('TextForm', {})}
        />
      )}
    </>
  );
}
