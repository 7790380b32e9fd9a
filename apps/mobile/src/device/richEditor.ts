/** The page on which a note's body is written. Its toolbar is the app's own. */
import type { ComponentType, Ref } from 'react';

export type Format =
  | 'bold'
  | 'italic'
  | 'highlight'
  | 'heading'
  | 'subheading'
  | 'bulletList'
  | 'numberedList';

export type EditorCommand = Format | 'undo' | 'redo' | 'focus' | 'blur';

export interface RichEditorState {
  /** The formats at the caret. */
  formats: Partial<Record<Format, boolean>>;
  focused: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

/** A format's command turns it on or off. */
export type EditorCommands = Record<EditorCommand, () => void>;

/** `initialHtml`, `label` and `onChange` are read once: give the editor a new `key` to replace them. */
export interface RichEditorProps {
  ref: Ref<EditorCommands>;
  initialHtml: string;
  label: string;
  /** A style sheet for `.ProseMirror`, which may name the app's Japanese font families. */
  css: string;
  /** Called for the learner's edits only. */
  onChange: (html: string) => void;
  onStateChange: (state: RichEditorState) => void;
}

export type RichEditor = ComponentType<RichEditorProps>;
