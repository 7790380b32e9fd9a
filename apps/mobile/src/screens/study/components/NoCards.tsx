/** Why a list of words or kanji is empty, and what to do about it. */
import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { VocabularyFilter } from '../../../lib/review/scope';
import type { ListView } from '../useListView';

interface Props {
  list: 'words' | 'kanjiList';
  filter: VocabularyFilter;
  onChange: ListView['change'];
}

export function NoCards({ list, filter, onChange }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { status, textId } = filter;
  return status || textId ? (
    <EmptyState
      icon={ListFilter}
      title={t(
        status
          ? `study.${list}.noneOfStatus.${status}`
          : 'study.words.noneInText',
      )}
      action={{
        label: t('study.showAll'),
        onPress: () =>
          onChange(status ? { status: undefined } : { textId: undefined }),
      }}
    />
  ) : (
    <EmptyState
      icon={GraduationCap}
      title={t(`study.${list}.none.title`)}
      message={t(`study.${list}.none.message`)}
      action={{
        label: t('study.addText'),
        onPress: () => navigation.navigate('TextForm', {}),
      }}
    />
  );
}
