/** Shows which text's words are listed, and offers the others. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Chip,
  Loaded,
  MenuSheet,
  SearchField,
  useSheets,
} from '../../../components';
import { useTexts } from '../../../hooks/library';
import type { TextSummary } from '../../../hooks/reading';
import { createSearch, sortTexts } from '../../../lib/library/listing';

interface Props {
  chosen?: TextSummary;
  onChoose: (textId: string | undefined) => void;
}

export function TextChip(props: Props): ReactNode {
  const { t } = useTranslation();
  const sheets = useSheets();
  return (
    <Chip
      label={props.chosen?.title ?? t('study.words.allTexts')}
      trailingIcon={ChevronDown}
      onPress={() => sheets.show(<TextSheet {...props} />)}
    />
  );
}

/** The latest texts. A larger library gets a search for the rest. */
const TEXTS_OFFERED = 15;

function TextSheet({ chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const library = useTexts();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(sortTexts(library.data ?? [], 'recent')),
    [library.data],
  );
  const items = [undefined, ...search(query).slice(0, TEXTS_OFFERED)].map(
    text => ({
      title: text?.title ?? t('study.words.allTexts'),
      value: text && t('common.words', { count: text.uniqueWords }),
      chosen: text?.id === chosen?.id,
      onPress: () => onChoose(text?.id),
    }),
  );

  return (
    <Loaded query={library}>
      {({ length: count }) => (
        <MenuSheet title={t('study.words.textFilter')} items={items}>
          {count > TEXTS_OFFERED && (
            <View className="px-4 pb-1">
              <SearchField
                label={t('study.words.findText', { count })}
                onSearch={setQuery}
              />
            </View>
          )}
        </MenuSheet>
      )}
    </Loaded>
  );
}
