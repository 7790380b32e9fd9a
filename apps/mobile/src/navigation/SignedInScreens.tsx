/** The tabs, and every screen that opens over them. */
import type { ReactNode } from 'react';

import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { VerifyEmailScreen } from '../screens/account/VerifyEmailScreen';
import { AchievementsScreen } from '../screens/achievements/AchievementsScreen';
import { AuthorsScreen } from '../screens/authors/AuthorsScreen';
import { ChatThreadScreen } from '../screens/chat/ChatThreadScreen';
import { TextEditorScreen } from '../screens/editor/TextEditorScreen';
import { HeadStartScreen } from '../screens/level/HeadStartScreen';
import { LevelCheckScreen } from '../screens/level/LevelCheckScreen';
import { WordListImportScreen } from '../screens/level/WordListImportScreen';
import { NoteScreen } from '../screens/notes/NoteScreen';
import { TextNotesScreen } from '../screens/notes/TextNotesScreen';
import { BestWordsScreen } from '../screens/overview/BestWordsScreen';
import { TextOverviewScreen } from '../screens/overview/TextOverviewScreen';
import { FindScreen } from '../screens/reader/FindScreen';
import { TextViewScreen } from '../screens/reader/TextViewScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { KanjiScreen } from '../screens/study/KanjiScreen';
import { TextVocabularyScreen } from '../screens/study/TextVocabularyScreen';
import { WordScreen } from '../screens/study/WordScreen';
import { TextFormScreen } from '../screens/textForm/TextFormScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';
import { BottomTabs } from './BottomTabs';
import { Stack, type StackProps } from './stack';

export function SignedInScreens({ options }: StackProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="TextForm" component={TextFormScreen} />
      <Stack.Screen name="Authors" component={AuthorsScreen} />
      <Stack.Screen name="TextView" component={TextViewScreen} />
      <Stack.Screen name="Find" component={FindScreen} />
      <Stack.Screen name="TextEditor" component={TextEditorScreen} />
      <Stack.Screen name="TextOverview" component={TextOverviewScreen} />
      <Stack.Screen name="TextVocabulary" component={TextVocabularyScreen} />
      <Stack.Screen name="TextNotes" component={TextNotesScreen} />
      <Stack.Screen name="Training" component={TrainingScreen} />
      <Stack.Screen name="Word" component={WordScreen} />
      <Stack.Screen name="Kanji" component={KanjiScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Achievements" component={AchievementsScreen} />
      <Stack.Screen name="HeadStart" component={HeadStartScreen} />
      <Stack.Screen name="LevelCheck" component={LevelCheckScreen} />
      <Stack.Screen name="WordListImport" component={WordListImportScreen} />
      <Stack.Screen name="BestWords" component={BestWordsScreen} />
      <Stack.Screen name="Note" component={NoteScreen} />
      <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
