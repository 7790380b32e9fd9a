/** The learner's texts. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Screen } from '../../components';
import { readTextSummaries } from '../../db/texts/textSummaries';
import { useLocalQuery } from '../../hooks/local';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = useLocalQuery(['texts'], db => readTextSummaries(db));
  return (
    <Screen title={t('common.tabs.library')}>
      {texts.data?.map(text => (
        <Row
          key={text.id}
          title={text.title}
          onPress={() => navigation.navigate('TextView', { textId: text.id })}
        />
      ))}
    </Screen>
  );
}
