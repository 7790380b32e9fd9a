/** Under a note's title: its folder, and the text that it links to. */
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  Glyph,
  IconButton,
  Text,
  useSheets,
  type Tone,
} from '../../../components';
import { useText } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import type { Filing } from '../../../lib/notebook/note';
import { TextPickerSheet } from '../../library/components/TextPickerSheet';
import { FolderPickerSheet } from './FolderPickerSheet';

interface Props {
  filing: Filing;
  onChange: (change: Partial<Filing>) => void;
  /** Called before something covers the note, since only the editor can put its keyboard away. */
  onCover: () => void;
}

export function FilingBar({ filing, onChange, onCover }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const { data: text } = useText(filing.textId ?? '');

  function pickFolder(): void {
    onCover();
    sheets.show(
      <FolderPickerSheet
        chosen={filing.folder}
        onChoose={folder => onChange({ folder })}
      />,
    );
  }

  function pickText(): void {
    onCover();
    sheets.show(
      <TextPickerSheet
        title={t('notes.editor.linkText')}
        noneLabel={t('notes.editor.noText')}
        chosenId={text?.id}
        onChoose={textId => onChange({ textId: textId ?? null })}
      />,
    );
  }

  function openText(textId: string): void {
    onCover();
    navigation.navigate('TextView', { textId });
  }

  return (
    <View className="flex-row items-center border-b-hairline border-line pr-1.5">
      <Place
        icon={Folder}
        name={filing.folder ?? t('notes.folders.none')}
        onPress={pickFolder}
      />
      {text === null && (
        <Place
          icon={Link}
          name={t('notes.editor.linkText')}
          onPress={pickText}
        />
      )}
      {text && (
        <>
          <Place
            icon={BookOpen}
            tone="accent"
            name={text.title}
            label={t('notes.editor.openText', { title: text.title })}
            onPress={() => openText(text.id)}
          />
          <IconButton
            icon={ChevronDown}
            tone="ink-faint"
            label={t('notes.editor.changeText')}
            onPress={pickText}
          />
        </>
      )}
    </View>
  );
}

interface PlaceProps {
  icon: LucideIcon;
  name: string;
  label?: string;
  tone?: Tone;
  onPress: () => void;
}

function Place({
  icon,
  name,
  label,
  tone = 'ink-faint',
  onPress,
}: PlaceProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-[50%] shrink flex-row items-center gap-1.5 pl-4 active:opacity-60"
    >
      <Glyph icon={icon} tone={tone} size={16} />
      <Text variant="footnote" tone={tone} numberOfLines={1} className="shrink">
        {name}
      </Text>
    </Pressable>
  );
}
