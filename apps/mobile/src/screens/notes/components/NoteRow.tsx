/** One note in a list. */
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Glyph, IconButton, Text, useSheets } from '../../../components';
import type { NoteFilter, NoteSummary } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import { shortTime } from '../../../lib/dates';
import { headline } from '../../../lib/notebook/note';
import { useServices } from '../../../store/services';
import { NoteMenu } from './NoteMenu';

/** A folder or text that the whole list shares is not repeated in each row. */
interface Props extends Omit<NoteFilter, 'query'> {
  note: NoteSummary;
}

export const NoteRow = memo(function NoteRow({
  note,
  ...filter
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const { device } = useServices();
  const lines = headline(note.title, note.opening);
  const name = lines.name || t('notes.untitled');
  const openMenu = (): void =>
    sheets.show(<NoteMenu note={note} name={name} />);

  return (
    <View
      testID="note-row"
      className="flex-row items-center border-b-hairline border-line pr-1.5"
    >
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Note', { noteId: note.id })}
        onLongPress={openMenu}
        className="flex-1 gap-0.5 py-3 pl-4 pr-1 active:opacity-60"
      >
        <Text variant="subheading" numberOfLines={1}>
          {name}
        </Text>
        {lines.excerpt !== '' && (
          <Text tone="ink-soft" numberOfLines={2}>
            {lines.excerpt}
          </Text>
        )}
        <View className="mt-1 flex-row items-center gap-3">
          <Text variant="caption" tone="ink-faint" className="shrink-0">
            {shortTime(note.updatedAt, device.now())}
          </Text>
          {!filter.folder && <Place icon={Folder} name={note.folder} />}
          {!filter.textId && <Place icon={BookOpen} name={note.textTitle} />}
        </View>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={t('common.actionsFor', { name })}
        onPress={openMenu}
      />
    </View>
  );
});

function Place({
  icon,
  name,
}: {
  icon: LucideIcon;
  name: string | null;
}): ReactNode {
  return (
    name !== null && (
      <View className="max-w-[55%] shrink flex-row items-center gap-1">
        <Glyph icon={icon} tone="ink-faint" size={13} />
        <Text
          variant="caption"
          tone="ink-faint"
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </Text>
      </View>
    )
  );
}
