/** Vocabulary, opened on the words of one text. */
import type { ReactNode } from 'react';

import { Screen } from '../../components';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { Vocabulary } from './components/Vocabulary';
import { useListView } from './useListView';

export function TextVocabularyScreen({
  route,
}: ScreenProps<'TextVocabulary'>): ReactNode {
  const t = useT();
  const view = useListView(route.params);
  return (
    <Screen title={t('study.vocabulary')}>
      <Vocabulary view={view} />
    </Screen>
  );
}
