/** Imports a word list: its source, then a preview of what matched. */
import { useState, type ReactNode } from 'react';

import { Button, Screen, useLeaveGuard } from '../../components';
import { useMarker } from '../../hooks/level/markings';
import type { WordList } from '../../hooks/level/wordList';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { ListPreview } from './components/ListPreview';
import { ListSource } from './components/ListSource';

export function WordListImportScreen({
  navigation,
}: ScreenProps<'WordListImport'>): ReactNode {
  const t = useT();
  const [pasted, setPasted] = useState('');
  const [list, setList] = useState<WordList | null>(null);
  const marker = useMarker();
  useLeaveGuard((list !== null || pasted.trim() !== '') && !marker.isSuccess);

  const canChange = list && !marker.isPending && !marker.isSuccess;
  return (
    <Screen
      title={t('wordList.title')}
      actions={
        canChange && (
          <Button
            look="bare"
            size="small"
            label={t('wordList.change')}
            onPress={() => setList(null)}
          />
        )
      }
    >
      {list ? (
        <ListPreview
          list={list}
          marker={marker}
          onLeave={() => navigation.popTo('Tabs', { screen: 'Library' })}
        />
      ) : (
        <ListSource pasted={pasted} onPaste={setPasted} onList={setList} />
      )}
    </Screen>
  );
}
