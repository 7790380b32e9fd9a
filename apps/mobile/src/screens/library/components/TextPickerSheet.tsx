/** A sheet for choosing one of the library's texts, or none. */
import { useMemo, useState, type ReactNode } from 'react';

import { Loaded, MenuSheet, SearchField } from '../../../components';
import { useTexts } from '../../../hooks/library/texts';
import { useT } from '../../../i18n/wording';
import { createSearch, sortTexts } from '../../../lib/library/listing';

/** The latest texts. A larger library gets a search for the rest. */
const TEXTS_OFFERED = 15;

interface Props {
  title: string;
  noneLabel: string;
  chosenId?: string;
  onChoose: (textId: string | undefined) => void;
}

export function TextPickerSheet({
  title,
  noneLabel,
  chosenId,
  onChoose,
}: Props): ReactNode {
  const t = useT();
  const library = useTexts();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(sortTexts(library.data ?? [], 'recent')),
    [library.data],
  );
  const offered = [undefined, ...search(query).slice(0, TEXTS_OFFERED)];
  const items = offered.map(text => ({
    title: text?.title ?? noneLabel,
    subtitle: text?.authorName ?? undefined,
    chosen: text?.id === chosenId,
    onPress: () => onChoose(text?.id),
  }));

  return (
    <Loaded query={library}>
      {({ length: count }) => (
        <MenuSheet title={title} items={items}>
          {count > TEXTS_OFFERED && (
            <SearchField
              label={t('study.words.findText', { count })}
              onSearch={setQuery}
              className="mx-4 mb-1"
            />
          )}
        </MenuSheet>
      )}
    </Loaded>
  );
}
