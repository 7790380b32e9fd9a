/** The list of authors as a dropdown, drawn like the fields around it. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { Glyph, Row } from '../../../components';
import type { Author } from '../../../hooks/library/authors';
import { useT } from '../../../i18n/wording';
import { usePalette } from '../../../theme/palette';
import { fonts, radii } from '../../../theme/tokens';

export const NO_AUTHOR = 'none';
export const NEW_AUTHOR = 'new';

const LIST_HEIGHT = 252;

type Choice = Pick<Author, 'id' | 'name'>;

interface Props {
  authors: readonly Author[];
  chosenId: string;
  onChange: (id: string) => void;
}

export function AuthorDropdown({
  authors,
  chosenId,
  onChange,
}: Props): ReactNode {
  const t = useT();
  const palette = usePalette();
  const choices: Choice[] = [
    { id: NEW_AUTHOR, name: t('authors.add') },
    { id: NO_AUTHOR, name: t('textForm.noAuthor') },
    // Copies, because the dropdown writes to its items.
    ...authors.map(({ id, name }) => ({ id, name })),
  ];
  const name = choices.find(choice => choice.id === chosenId)?.name;

  const frame = useRef<View>(null);
  const window = useWindowDimensions();
  const [side, setSide] = useState<'top' | 'bottom'>('bottom');

  // Left to itself, the list opens downward with room for as little as one row.
  function open(): void {
    Keyboard.dismiss();
    frame.current?.measureInWindow((_x, above, _width, height) => {
      const below = window.height - above - height;
      setSide(below < Math.min(above, LIST_HEIGHT) ? 'top' : 'bottom');
    });
  }

  return (
    <View
      ref={frame}
      className="rounded-control border border-line-strong bg-surface"
    >
      <Dropdown
        accessibilityLabel={t('textForm.chosenAuthor', { name })}
        data={choices}
        labelField="name"
        valueField="id"
        value={chosenId}
        onChange={({ id }: Choice) => id !== chosenId && onChange(id)}
        onFocus={open}
        dropdownPosition={side}
        autoScroll={false}
        inverted={false}
        maxHeight={LIST_HEIGHT}
        fontFamily={fonts['ja-regular']}
        activeColor={palette.fill}
        selectedTextProps={{ numberOfLines: 1 }}
        selectedTextStyle={[styles.chosen, { color: palette.ink }]}
        containerStyle={[
          styles.list,
          {
            backgroundColor: palette.surface,
            borderColor: palette['line-strong'],
          },
        ]}
        renderItem={renderChoice}
        renderRightIcon={renderArrow}
      />
    </View>
  );
}

function renderChoice({ id, name }: Choice, chosen?: boolean): ReactElement {
  return (
    <Row
      title={name}
      icon={id === NEW_AUTHOR ? Plus : undefined}
      chosen={chosen}
    />
  );
}

/** Its height is what makes the whole field answer to a tap. */
function renderArrow(): ReactElement {
  return (
    <View className="min-h-[50px] justify-center px-3.5">
      <Glyph icon={ChevronDown} tone="ink-faint" size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  chosen: { paddingLeft: 14 },
  list: {
    // Edge to edge, the library counts Android's status bar twice.
    top: -(StatusBar.currentHeight ?? 0),
    marginVertical: 4,
    borderWidth: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
