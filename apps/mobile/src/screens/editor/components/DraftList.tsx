/** The draft's phrases, virtualised. */
import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { HeldList } from '../../../components';
import type { DraftPhrase } from '../../../lib/editing/draft';
import type { EditorState } from '../editorState';
import { DraftRow, type RowTools } from './DraftRow';

interface Props extends RowTools {
  state: EditorState;
}

const idOf = (phrase: DraftPhrase): string => phrase.id;

export function DraftList({
  state: { history, selected, revision },
  ...tools
}: Props): ReactNode {
  const list = useRef<FlashListRef<DraftPhrase>>(null);
  const [opening] = useState({ selected, revision });

  const revealSelected = useEffectEvent(() => {
    const inView = list.current?.computeVisibleIndices();
    // The first and last rows in view may show only a sliver.
    if (
      inView &&
      (selected <= inView.startIndex || selected >= inView.endIndex)
    ) {
      list.current?.scrollToIndex({
        index: selected,
        viewPosition: 0.3,
        animated: false,
      });
    }
  });
  useEffect(() => {
    if (revision !== opening.revision) {
      revealSelected();
    }
  }, [revision, opening]);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      revealSelected(),
    );
    return () => listener.remove();
  }, []);

  return (
    <HeldList
      ref={list}
      testID="draft"
      data={history.present.phrases}
      keyExtractor={idOf}
      renderItem={({ item, index }) => (
        <DraftRow
          phrase={item}
          index={index}
          selected={index === selected}
          revision={revision}
          {...tools}
        />
      )}
      opensAt={opening.selected}
      keyboardShouldPersistTaps="handled"
    />
  );
}
