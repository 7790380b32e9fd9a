/** Picks an author from the registry. "New author" opens a line below. */
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '../../../components';
import { useAuthors } from '../../../hooks/library/authors';
import { useT } from '../../../i18n/wording';
import type { DetailsControl } from '../useDetailsForm';
import { AuthorDropdown, NEW_AUTHOR, NO_AUTHOR } from './AuthorDropdown';
import { DetailsInput } from './DetailsInput';

export function AuthorField({
  control,
}: {
  control: DetailsControl;
}): ReactNode {
  const t = useT();
  const { field } = useController({ control, name: 'authorName' });
  const { data: authors = [], isPending } = useAuthors();
  // Keeps the line open while what is typed is empty, or is for a moment a known name.
  const [typing, setTyping] = useState(false);
  const listed = authors.find(author => author.name === field.value);
  const isNew = typing || (field.value !== '' && !listed && !isPending);

  function choose(id: string): void {
    field.onChange(authors.find(author => author.id === id)?.name ?? '');
    setTyping(id === NEW_AUTHOR);
  }

  return (
    <>
      <Field label={t('textForm.author')}>
        <AuthorDropdown
          authors={authors}
          chosenId={isNew ? NEW_AUTHOR : (listed?.id ?? NO_AUTHOR)}
          onChange={choose}
        />
      </Field>
      {isNew && (
        <DetailsInput
          control={control}
          name="authorName"
          label={t('textForm.authorName')}
          autoFocus={typing}
          onFocus={() => setTyping(true)}
        />
      )}
    </>
  );
}
