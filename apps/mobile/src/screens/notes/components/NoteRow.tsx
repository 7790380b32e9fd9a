/** One note in a list. */
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  Glyph,
  IconButton,
  Text,
  useSheets,
  type Slot,
} from '../../../components';
import type { NoteFilter, NoteSummary } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import { shortTime } from '../../../lib/dates';
import { noteExcerpt, noteName } from '../../../lib/notebook/note';
import { useServices } from '../../../store/services';
import { NoteMenu } from './NoteMenu';

/** A folder or text that the whole list shares is not repeated in each row. */
interface Props extends NoteFilter {
  slot: Slot<NoteSummary>;
}

export function NoteRow({ slot, ...shared }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const nameOf = ({ title, opening }: NoteSummary): string =>
    noteName(title, opening) || t('notes.untitled');

  function openMenu(): void {
    const note = slot.item();
    sheets.show(<NoteMenu note={note} name={nameOf(note)} />);
  }

  return (
    <View
      testID="note-row"
      className="flex-row items-center border-b-hairline border-line pr-1.5"
    >
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Note', { noteId: slot.item().id })}
        onLongPress={openMenu}
        className="flex-1 gap-0.5 py-3 pl-4 pr-1 active:opacity-60"
      >
        {slot.show(note => (
          <Wording note={note} name={nameOf(note)} {...shared} />
        ))}
      </Pressable>
      {slot.show(note => (
        <IconButton
          icon={Ellipsis}
          label={t('common.actionsFor', { name: nameOf(note) })}
          onPress={openMenu}
        />
      ))}
    </View>
  );
}

interface WordingProps extends NoteFilter {
  note: NoteSummary;
  name: string;
}

const Wording = memo(function Wording({
  note,
  name,
  ...shared
}: WordingProps): ReactNode {
  const { device } = useServices();
  const excerpt = noteExcerpt(note.title, note.opening);
  return (
    <>
      <Text variant="subheading" numberOfLines={1}>
        {name}
      </Text>
      {excerpt !== '' && (
        <Text tone="ink-soft" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
      <Details
        time={shortTime(note.updatedAt, device.now())}
        folder={shared.folder ? null : note.folder}
        textTitle={shared.textId ? null : note.textTitle}
      />
    </>
  );
});

interface DetailsProps extends Pick<NoteSummary, 'folder' | 'textTitle'> {
  time: string;
}

const Details = memo(function Details({
  time,
  folder,
  textTitle,
}: DetailsProps): ReactNode {
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <Text variant="caption" tone="ink-faint" className="shrink-0">
        {time}
      </Text>
      <Place icon={Folder} name={folder} />
      <Place icon={BookOpen} name={textTitle} />
    </View>
  );
});

const Place = memo(function Place({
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
});
