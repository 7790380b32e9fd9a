/** Add/Edit Text. */
import type { ReactNode } from 'react';

import { Loaded, Screen, TextGone } from '../../components';
import { useText } from '../../hooks/reading/reading';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { AddForm } from './components/AddForm';
import { EditForm } from './components/EditForm';

export function TextFormScreen({ route }: ScreenProps<'TextForm'>): ReactNode {
  const t = useT();
  const { textId } = route.params;
  return (
    <Screen title={t(textId ? 'library.menu.details' : 'library.addText')}>
      {textId ? <ExistingText textId={textId} /> : <AddForm />}
    </Screen>
  );
}

function ExistingText({ textId }: { textId: string }): ReactNode {
  return (
    <Loaded query={useText(textId)}>
      {text => (text ? <EditForm key={text.id} text={text} /> : <TextGone />)}
    </Loaded>
  );
}
