/** A phrase's words, edited in place. It notes where the cursor stands, for Split. */
import { useRef, type Dispatch, type ReactNode, type RefObject } from 'react';

import { Input } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { DraftPhrase } from '../../../lib/editing/draft';
import type { Spot } from '../../../lib/editing/moves';
import { rewordPhrase } from '../../../lib/editing/wording';
import { cleanText } from '../../../lib/text/clean';
import type { EditorAction } from '../editorState';

export interface FieldProps {
  phrase: DraftPhrase;
  index: number;
  dispatch: Dispatch<EditorAction>;
}

export function WordingField({
  phrase,
  index,
  dispatch,
  cursor,
}: FieldProps & { cursor: RefObject<Spot | null> }): ReactNode {
  const t = useT();
  const field = useRef({ typed: phrase.content, caret: 0, focused: false });

  // Text, caret and focus are reported apart and in either order, the caret even of fields not in use.
  function note(change: Partial<typeof field.current>): void {
    const { typed, caret, focused } = Object.assign(field.current, change);
    if (focused) {
      cursor.current = {
        phraseId: phrase.id,
        offset: cleanText(typed.slice(0, caret)).length,
      };
    }
  }

  return (
    <Input
      autoCapitalize="none"
      spellCheck={false}
      multiline
      scrollEnabled={false}
      label={t('editor.phrase', { phrase: index + 1 })}
      placeholder={t('editor.emptied')}
      defaultValue={phrase.content}
      onFocus={() => {
        note({ focused: true });
        dispatch({ type: 'select', index });
      }}
      onBlur={() => note({ focused: false })}
      onSelectionChange={({ nativeEvent }) =>
        note({ caret: nativeEvent.selection.start })
      }
      onChangeText={typed => {
        note({ typed });
        dispatch({
          type: 'type',
          field: phrase.id,
          edit: draft => rewordPhrase(draft, index, typed),
        });
      }}
      className="min-h-[52px] px-0 py-3.5 web:[field-sizing:content]"
    />
  );
}
