/** Text View: finds the text and where to open it. */
import type { ReactNode } from 'react';

import { Loaded, Screen, TextGone } from '../../components';
import { usePhraseIndex, useText } from '../../hooks/reading/reading';
import type { ScreenProps } from '../../navigation/routes';
import { Reader } from './components/Reader';

export function TextViewScreen({ route }: ScreenProps<'TextView'>): ReactNode {
  const { textId, phraseId, found } = route.params;
  const text = useText(textId);
  const sought = usePhraseIndex(textId, phraseId);

  if (text.data && !sought.isPending) {
    return (
      <Reader
        key={`${textId} ${phraseId}`}
        text={text.data}
        soughtIndex={sought.data ?? null}
        found={found}
      />
    );
  }
  return (
    <Screen title="">
      <Loaded query={text}>{summary => !summary && <TextGone />}</Loaded>
    </Screen>
  );
}
