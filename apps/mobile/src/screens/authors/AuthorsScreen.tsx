/** Authors: the registry that texts choose from. */
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import {
  EmptyState,
  IconButton,
  List,
  Loaded,
  Screen,
  useSheets,
} from '../../components';
import { useAuthors } from '../../hooks/library/authors';
import { useT } from '../../i18n/wording';
import { AuthorNameSheet } from './components/AuthorNameSheet';
import { AuthorRow } from './components/AuthorRow';

export function AuthorsScreen(): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const query = useAuthors();
  const add = {
    icon: Plus,
    label: t('authors.add'),
    onPress: () => sheets.show(<AuthorNameSheet />),
  };

  return (
    <Screen
      title={t('authors.title')}
      actions={query.data?.length ? <IconButton tone="ink" {...add} /> : null}
    >
      <Loaded query={query}>
        {authors =>
          authors.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('authors.empty.title')}
              message={t('authors.empty.message')}
              action={add}
            />
          ) : (
            <List
              data={authors}
              keyExtractor={author => author.id}
              renderItem={({ item }) => <AuthorRow author={item} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
