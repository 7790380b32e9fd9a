/** The list of authors as a dropdown, drawn like the fields around it. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { Glyph, Row } from '../../../components';
import type { Author } from '../../../hooks/authors';
import { usePalette } from '../../../theme/palette';
import { fonts, radii } from '../../../theme/tokens';

export const NO_AUTHOR = 'none';
export const NEW_AUTHOR = 'new';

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
  const { t } = useTranslation();
  const palette = usePalette();
  const choices: Choice[] = [
    { id: NEW_AUTHOR, name: t('library.authors.add') },
    { id: NO_AUTHOR, name: t('library.form.noAuthor') },
    // Copies, because the dropdown writes to its items.
    ...authors.map(({ id, name }) => ({ id, name })),
  ];
  const name = choices.find(choice => choice.id === chosenId)?.name;

  return (
    <View className="rounded-control border border-line-strong bg-surface">
      <Dropdown
        accessibilityLabel={t('library.form.chosenAuthor', { name })}
        data={choices}
        labelField="name"
        valueField="id"
        value={chosenId}
        onChange={({ id }: Choice) => id !== chosenId && onChange(id)}
        onFocus={Keyboard.dismiss}
        autoScroll={false}
        inverted={false}
        maxHeight={252}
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
    marginTop: 4,
    borderWidth: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
