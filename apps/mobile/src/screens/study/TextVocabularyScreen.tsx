/** Vocabulary, opened on the words of one text. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { Vocabulary } from './components/Vocabulary';
import { useListView } from './useListView';

export function TextVocabularyScreen({
  route,
}: ScreenProps<'TextVocabulary'>): ReactNode {
  const { t } = useTranslation();
  const view = useListView(route.params);
  return (
    <Screen title={t('study.vocabulary')}>
      <Vocabulary view={view} />
    </Screen>
  );
}
