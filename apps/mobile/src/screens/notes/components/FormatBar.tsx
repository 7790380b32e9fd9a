/** The toolbar above the keyboard, with a switch for each format. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Italic from 'lucide-react-native/icons/italic';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Glyph, IconButton } from '../../../components';
import type {
  EditorCommand,
  Format,
  RichEditorState,
} from '../../../device/richEditor';
import { useT } from '../../../i18n/wording';

export interface EditorControls {
  editor: RichEditorState;
  run: (command: EditorCommand) => void;
}

const switches: [Format, LucideIcon][] = [
  ['bold', Bold],
  ['italic', Italic],
  ['highlight', Highlighter],
  ['heading', Heading1],
  ['subheading', Heading2],
  ['bulletList', List],
  ['numberedList', ListOrdered],
];

export function FormatBar({
  editor: { formats, focused },
  run,
}: EditorControls): ReactNode {
  const t = useT();
  return (
    <View
      role="toolbar"
      aria-label={t('notes.editor.formatting')}
      className="flex-row items-center border-t-hairline border-line px-1.5 py-1"
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {switches.map(([format, icon]) => (
          <Pressable
            key={format}
            role="checkbox"
            aria-label={t(`notes.formats.${format}`)}
            aria-checked={formats[format] ?? false}
            onPress={() => run(format)}
            className="size-11 p-0.5 active:opacity-60"
          >
            <View
              className={clsx(
                'flex-1 items-center justify-center rounded-small',
                formats[format] ? 'bg-ink' : 'bg-page',
              )}
            >
              <Glyph
                icon={icon}
                tone={formats[format] ? 'page' : 'ink-soft'}
                size={20}
              />
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {focused && (
        <IconButton
          icon={KeyboardOff}
          label={t('notes.editor.hideKeyboard')}
          onPress={() => run('blur')}
        />
      )}
    </View>
  );
}
