/** Add/Edit Text. */
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Loaded, Screen } from '../../components';
import { useText } from '../../hooks/reading';
import type { ScreenProps } from '../../navigation/routes';
import { AddForm } from './components/AddForm';
import { EditForm } from './components/EditForm';

export function TextFormScreen({ route }: ScreenProps<'TextForm'>): ReactNode {
  const { t } = useTranslation();
  const { textId } = route.params;
  return (
    <Screen title={t(textId ? 'library.menu.details' : 'library.addText')}>
      {textId ? <ExistingText textId={textId} /> : <AddForm />}
    </Screen>
  );
}

function ExistingText({ textId }: { textId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useText(textId)}>
      {text =>
        text ? (
          <EditForm key={text.id} text={text} />
        ) : (
          <EmptyState
            icon={FileX}
            title={t('reader.gone.title')}
            message={t('reader.gone.message')}
          />
        )
      }
    </Loaded>
  );
}
