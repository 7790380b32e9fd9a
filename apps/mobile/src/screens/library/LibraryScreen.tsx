/** Library, the home screen. */
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactNode } from 'react';

import { IconButton, Loaded, Screen, SearchHeader } from '../../components';
import { useTexts } from '../../hooks/library/texts';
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
  const [query, setQuery] = useState<string | null>(null);
  const closeSearch = useCallback(() => setQuery(null), []);

  return (
    <Screen
      title={query === null ? t('common.tabs.library') : undefined}
      actions={
        <Actions
          hasTexts={Boolean(library.data?.length)}
          onSearch={() => setQuery('')}
        />
      }
    >
      {query !== null && (
        <SearchHeader
          label={t('library.search.label')}
          onSearch={setQuery}
          onCancel={closeSearch}
        />
      )}
      <FirstSyncProgress />
      <Loaded query={library}>
        {texts => (
          <TextList
            texts={texts}
            query={query}
            overview={<LibraryOverview texts={texts} words={words} />}
          />
        )}
      </Loaded>
    </Screen>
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
