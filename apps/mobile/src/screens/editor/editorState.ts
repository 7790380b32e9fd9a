/** What the editor holds while it is open. Rows are recycled, so they keep nothing themselves. */
import { startDraft, type Draft } from '../../lib/editing/draft';
import {
  record,
  redo,
  startHistory,
  undo,
  type History,
} from '../../lib/editing/history';

export interface EditorState {
  history: History<Draft>;
  /** The index of the phrase that the toolbar acts on. */
  selected: number;
  /** Each rise fills the fields afresh and brings the selected phrase into view. Typing leaves it alone. */
  revision: number;
}

export type EditorAction =
  | { type: 'select' | 'reveal'; index: number }
  | { type: 'type'; field: string; edit: (draft: Draft) => Draft }
  | { type: 'edit'; draft: Draft; select?: number; run?: string }
  | { type: 'undo' | 'redo' };

function within({ phrases }: Draft, index: number): number {
  return Math.max(0, Math.min(index, phrases.length - 1));
}

export function openEditor(
  phrases: Draft['phrases'],
  index: number,
): EditorState {
  const draft = startDraft(phrases);
  return {
    history: startHistory(draft),
    selected: within(draft, index),
    revision: 0,
  };
}

function revise(
  state: EditorState,
  history: History<Draft>,
  index: number,
): EditorState {
  return {
    history,
    selected: within(history.present, index),
    revision: state.revision + 1,
  };
}

/** Shows what came back: the selected phrase if it changed in place, or else the first that differs. */
function travel(state: EditorState, history: History<Draft>): EditorState {
  const left = state.history.present.phrases;
  const { phrases } = history.present;
  const [was, is] = [left[state.selected], phrases.at(state.selected)];
  if (was !== is && was.id === is?.id) {
    return revise(state, history, state.selected);
  }
  const changed = phrases.findIndex((phrase, index) => phrase !== left[index]);
  return revise(state, history, changed < 0 ? phrases.length : changed);
}

export function editorReducer(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const { history, selected } = state;
  switch (action.type) {
    case 'select':
      return { ...state, selected: action.index };
    case 'reveal':
      return revise(state, history, action.index);
    case 'type':
      return {
        ...state,
        history: record(history, action.edit(history.present), action.field),
      };
    case 'edit':
      return revise(
        state,
        record(history, action.draft, action.run),
        action.select ?? selected,
      );
    case 'undo':
      return travel(state, undo(history));
    case 'redo':
      return travel(state, redo(history));
  }
}
