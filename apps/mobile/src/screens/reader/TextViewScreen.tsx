/** Text View: finds the text and where to open it. */
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Loaded, Screen } from '../../components';
import { usePhraseIndex, useText } from '../../hooks/reading';
import type { ScreenProps } from '../../navigation/routes';
import { Reader } from './components/Reader';

export function TextViewScreen({ route }: ScreenProps<'TextView'>): ReactNode {
  const { t } = useTranslation();
  const { textId, phraseId } = route.params;
  const text = useText(textId);
  const sought = usePhraseIndex(textId, phraseId);

  if (text.data && !sought.isPending) {
    return (
      <Reader
        key={`${textId} ${phraseId}`}
        text={text.data}
        soughtIndex={sought.data ?? null}
      />
    );
  }
  return (
    <Screen title="">
      <Loaded query={text}>
        {found =>
          !found && (
            <EmptyState
              icon={FileX}
              title={t('reader.gone.title')}
              message={t('reader.gone.message')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
