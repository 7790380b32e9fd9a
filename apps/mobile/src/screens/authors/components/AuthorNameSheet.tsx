/** Asks for the name of a new author, or a new name for `author`. */
import { limits } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { NameSheet } from '../../../components';
import { useNameAuthor, type Author } from '../../../hooks/library/authors';
import { useT } from '../../../i18n/wording';

export function AuthorNameSheet({ author }: { author?: Author }): ReactNode {
  const t = useT();
  const nameAuthor = useNameAuthor(author);

  async function save(name: string): Promise<string | undefined> {
    const saved = await nameAuthor.mutateAsync(name);
    return saved ? undefined : t('authors.taken');
  }

  return (
    <NameSheet
      title={t(author ? 'authors.rename' : 'authors.add')}
      initialName={author?.name}
      maxLength={limits.authorNameLength}
      onSave={save}
    />
  );
}
