/** One line of a menu or of settings, and the labelled group that holds such lines. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { guarded } from '../DoubleTapGuard';
import { Glyph } from '../Glyph';
import { Text } from '../Text';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value?: string;
  /** A control at the right end, such as a Toggle. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shows a chevron: the press leads to another screen. */
  leads?: boolean;
  /** Makes the row one of several choices. */
  chosen?: boolean;
  destructive?: boolean;
}

const rowLayout = 'min-h-14 flex-row items-center gap-3 px-4 py-2';

export function Row({
  title,
  subtitle,
  icon,
  value,
  trailing,
  onPress,
  leads,
  chosen,
  destructive,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && (
        <Glyph icon={icon} tone={destructive ? 'danger' : 'ink-faint'} />
      )}
      <View className="flex-1">
        <Text
          variant="subheading"
          weight="medium"
          tone={destructive ? 'danger' : 'ink'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? <Text tone="ink-faint">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text tone="ink-faint" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {chosen && <Glyph icon={Check} tone="accent" />}
      {leads && <Glyph icon={ChevronRight} tone="ink-faint" size={18} />}
    </>
  );
  return onPress ? (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={guarded(onPress)}
      className={clsx(rowLayout, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  ) : (
    <View className={rowLayout}>{content}</View>
  );
}

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

export function RowGroup({ label, children }: RowGroupProps): ReactNode {
  return (
    <View className="pt-5">
      {label !== undefined && (
        <Text
          role="heading"
          variant="footnote"
          tone="ink-faint"
          className="px-4 pb-2"
        >
          {label}
        </Text>
      )}
      <View className="border-t-hairline border-line">
        {Children.map(children, row =>
          row ? (
            <View className="border-b-hairline border-line">{row}</View>
          ) : null,
        )}
      </View>
    </View>
  );
}
