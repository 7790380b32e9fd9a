/** A note being written: its title, folder and text, the body, and the toolbar. */
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '../../../components';
import type {
  EditorCommand,
  EditorCommands,
  RichEditorState,
} from '../../../device/richEditor';
import { useNoteDraft, type OpenedNote } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import type { Note } from '../../../lib/notebook/note';
import { useServices } from '../../../store/services';
import { noteCss } from '../../../theme/noteCss';
import { usePalette } from '../../../theme/palette';
import { DraftNotice } from './DraftNotice';
import { EditorActions } from './EditorActions';
import { FilingBar } from './FilingBar';
import { FormatBar } from './FormatBar';
import { TitleInput } from './TitleInput';

interface Props {
  opened: OpenedNote;
  onOutdated: (successor: Note) => void;
}

const untouched: RichEditorState = {
  formats: {},
  focused: false,
  canUndo: false,
  canRedo: false,
};

export function NoteEditor({ opened, onOutdated }: Props): ReactNode {
  const t = useT();
  const { RichEditor } = useServices().device;
  const { fontScale } = useWindowDimensions();
  const css = noteCss(usePalette(), t('notes.editor.placeholder'), fontScale);
  const [draft, state] = useNoteDraft(opened);
  const [editor, setEditor] = useState(untouched);
  const commands = useRef<EditorCommands>(null);
  const run = (command: EditorCommand): void => commands.current?.[command]();
  const editBody = useCallback(
    (bodyHtml: string) => draft.edit({ bodyHtml }),
    [draft],
  );

  useEffect(() => {
    if (state.successor) {
      onOutdated(state.successor);
    }
  }, [state.successor, onOutdated]);

  return (
    <Screen
      title=""
      actions={
        <EditorActions draft={draft} state={state} editor={editor} run={run} />
      }
    >
      <TitleInput
        initialTitle={opened.note.title}
        autoFocus={opened.isNew}
        onChange={title => draft.edit({ title })}
        onDone={() => run('focus')}
      />
      <FilingBar
        filing={state}
        onChange={draft.edit}
        onCover={() => run('blur')}
      />
      <DraftNotice draft={draft} state={state} />
      <View className="flex-1">
        <RichEditor
          ref={commands}
          initialHtml={opened.note.bodyHtml}
          label={t('notes.editor.body')}
          css={css}
          onChange={editBody}
          onStateChange={setEditor}
        />
      </View>
      <FormatBar editor={editor} run={run} />
    </Screen>
  );
}
