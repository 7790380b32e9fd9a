/** A search box with a button that clears it. */
import clsx from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '../../i18n/wording';
import { IconButton } from '../buttons/IconButton';
import { Glyph } from '../Glyph';
import { Input, type InputHandle, type InputProps } from './Input';

export interface SearchFieldProps extends Omit<
  InputProps,
  'onChangeText' | 'ref'
> {
  onSearch: (query: string) => void;
}

/** `className` places it. */
export const SearchField = memo(function SearchField({
  onSearch,
  className,
  ...rest
}: SearchFieldProps): ReactNode {
  const t = useT();
  const input = useRef<InputHandle>(null);
  const [filled, setFilled] = useState(Boolean(rest.defaultValue));

  function search(query: string): void {
    setFilled(query !== '');
    onSearch(query.trim());
  }

  function clear(): void {
    input.current?.clear();
    search('');
  }

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-control bg-fill pl-3',
        className,
      )}
    >
      <Glyph icon={Search} tone="ink-faint" size={18} />
      <Input
        ref={input}
        role="searchbox"
        placeholder={rest.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={search}
        className="min-h-11 flex-1 py-0"
        {...rest}
      />
      {filled && (
        <IconButton
          icon={X}
          tone="ink-faint"
          label={t('common.clear')}
          onPress={clear}
        />
      )}
    </View>
  );
});
