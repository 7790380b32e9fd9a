/** A header's button that starts a note, in a folder or about a text. */
import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { Routes } from '../../../navigation/routes';

export function NewNoteButton(
  filing: Omit<Routes['Note'], 'noteId'>,
): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={SquarePen}
      tone="ink"
      label={t('notes.new')}
      onPress={() => navigation.navigate('Note', filing)}
    />
  );
}
