/** Every route, with its parameters. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Word } from '@surayomi/japanese';

import type { ReviewScope } from '../lib/review/scope';

export type TabRoutes = {
  Library: undefined;
  Study: undefined;
  Notebook: undefined;
  Chat: undefined;
  Settings: undefined;
};

/** What Find looked for, and the index of the phrase chosen from its matches. */
export interface Found {
  query: string;
  index: number;
}

export type Routes = {
  SignIn: undefined;
  CreateAccount: { email: string };
  ResetPassword: { email: string };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  /** Adds a text, or edits the details of `textId`. */
  TextForm: { textId?: string };
  Authors: undefined;
  /** Opens at `phraseId`, highlighted, or else where the learner stopped. */
  TextView: { textId: string; phraseId?: string; found?: Found };
  Find: { textId: string; query?: string; fromMatch?: number };
  TextEditor: { textId: string; phraseIndex?: number };
  TextOverview: { textId: string };
  TextVocabulary: { textId: string };
  TextNotes: { textId: string };
  Training: { textId: string; phraseIndex?: number };

  Word: Word;
  Kanji: { char: string };
  Review: ReviewScope;
  /** `textId` is the text that it was opened from. */
  Achievements: { textId?: string };

  HeadStart: undefined;
  LevelCheck: undefined;
  WordListImport: undefined;
  BestWords: undefined;

  /** Opens `noteId`, or starts a note with the folder and text given. */
  Note: { noteId?: string; folder?: string; textId?: string };
  /** Opens `threadId`, or starts a conversation, perhaps about a sentence. */
  ChatThread: { threadId?: string; sentence?: string };

  VerifyEmail: undefined;
  ChangePassword: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
