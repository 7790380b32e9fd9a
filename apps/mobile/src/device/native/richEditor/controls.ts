/** Translates between the toolbar's terms and tentap's. */
import type { BridgeState, EditorBridge } from '@10play/tentap-editor';

import type { EditorCommands, RichEditorState } from '../../richEditor';

/** The style sheet colours a highlight, so that it suits both light and dark. */
const NO_COLOUR = '';

function isHighlighted(state: BridgeState): boolean {
  return state.activeHighlight !== undefined;
}

export function commandsOf(editor: EditorBridge): EditorCommands {
  return {
    bold: editor.toggleBold,
    italic: editor.toggleItalic,
    highlight: () =>
      isHighlighted(editor.getEditorState())
        ? editor.unsetHighlight()
        : editor.setHighlight(NO_COLOUR),
    heading: () => editor.toggleHeading(1),
    subheading: () => editor.toggleHeading(2),
    bulletList: editor.toggleBulletList,
    numberedList: editor.toggleOrderedList,
    undo: editor.undo,
    redo: editor.redo,
    focus: () => editor.focus('end'),
    blur: editor.blur,
  };
}

export function stateOf(state: BridgeState): RichEditorState {
  return {
    formats: {
      bold: state.isBoldActive,
      italic: state.isItalicActive,
      highlight: isHighlighted(state),
      heading: state.headingLevel === 1,
      subheading: state.headingLevel === 2,
      bulletList: state.isBulletListActive,
      numberedList: state.isOrderedListActive,
    },
    focused: state.isFocused,
    canUndo: state.canUndo,
    canRedo: state.canRedo,
  };
}
