/** Shows which columns are read as words and as readings, and lets the learner change them. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, type ReactNode } from 'react';

import { Chip, ChipStrip, MenuSheet, useSheets } from '../../../components';
import { useT } from '../../../i18n/wording';
import { firstCharacters } from '../../../lib/text/characters';
import { describeColumns, type Columns } from '../../../lib/wordList/columns';
import type { Table } from '../../../lib/wordList/table';

const roles = ['word', 'reading'] as const;
const LONGEST_EXAMPLES = 40;

interface Props {
  table: Table;
  columns: Columns;
  onChange: (columns: Columns) => void;
}

export function ColumnChips({ table, columns, onChange }: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const described = useMemo(() => describeColumns(table), [table]);
  const none = { column: null, title: t('wordList.columns.none') };
  const choices = described.map(({ column, name, examples }) => ({
    column,
    title: name || t('wordList.columns.numbered', { number: column + 1 }),
    subtitle: firstCharacters(examples.join(' · '), LONGEST_EXAMPLES),
  }));

  function ask(role: keyof Columns): void {
    const items = (role === 'word' ? choices : [none, ...choices]).map(
      ({ column, ...wording }) => ({
        ...wording,
        chosen: column === columns[role],
        onPress: () => onChange({ ...columns, [role]: column }),
      }),
    );
    sheets.show(
      <MenuSheet
        title={t(`wordList.columns.question.${role}`)}
        items={items}
      />,
    );
  }

  return (
    choices.length > 1 && (
      <ChipStrip>
        {roles.map(role => {
          const { title } =
            choices.find(({ column }) => column === columns[role]) ?? none;
          return (
            <Chip
              key={role}
              label={t(`wordList.columns.${role}`, { name: title })}
              trailingIcon={ChevronDown}
              onPress={() => ask(role)}
            />
          );
        })}
      </ChipStrip>
    )
  );
}
