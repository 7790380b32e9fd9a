/** The rich editor in a browser: Tiptap, which is what tentap runs inside its web view. */
import { Highlight } from '@tiptap/extension-highlight';
import { EditorContent, useEditor, type Editor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useImperativeHandle, type ReactNode } from 'react';

import type {
  EditorCommands,
  RichEditorProps,
  RichEditorState,
} from '../../apps/mobile/src/device/richEditor';

const extensions = [
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    strike: false,
    trailingNode: false,
    underline: false,
  }),
  Highlight,
];

const scroller = { flex: '1 1 0', minHeight: 0, overflowY: 'auto' } as const;

function commandsOf(editor: Editor): EditorCommands {
  const edit = (): ReturnType<Editor['chain']> => {
    // Tiptap's own focus waits for a frame, and keys pressed until then would go to the button.
    editor.view.focus();
    return editor.chain();
  };
  return {
    bold: () => edit().toggleBold().run(),
    italic: () => edit().toggleItalic().run(),
    highlight: () => edit().toggleHighlight().run(),
    heading: () => edit().toggleHeading({ level: 1 }).run(),
    subheading: () => edit().toggleHeading({ level: 2 }).run(),
    bulletList: () => edit().toggleBulletList().run(),
    numberedList: () => edit().toggleOrderedList().run(),
    undo: () => edit().undo().run(),
    redo: () => edit().redo().run(),
    focus: () => edit().focus('end').run(),
    blur: () => editor.commands.blur(),
  };
}

function stateOf(editor: Editor): RichEditorState {
  return {
    formats: {
      bold: editor.isActive('bold'),
      italic: editor.isActive('italic'),
      highlight: editor.isActive('highlight'),
      heading: editor.isActive('heading', { level: 1 }),
      subheading: editor.isActive('heading', { level: 2 }),
      bulletList: editor.isActive('bulletList'),
      numberedList: editor.isActive('orderedList'),
    },
    focused: editor.isFocused,
    canUndo: editor.can().undo(),
    canRedo: editor.can().redo(),
  };
}

export function TiptapEditor({
  ref,
  initialHtml,
  label,
  css,
  onChange,
  onStateChange,
}: RichEditorProps): ReactNode {
  const editor = useEditor({
    extensions,
    content: initialHtml,
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': label, lang: 'ja' },
    },
    onUpdate: event => onChange(event.editor.getHTML()),
    onTransaction: event => onStateChange(stateOf(event.editor)),
  });
  useImperativeHandle(ref, () => commandsOf(editor), [editor]);

  return (
    <>
      <style>{css}</style>
      <EditorContent editor={editor} style={scroller} />
    </>
  );
}
