/** Who is signed in. */
import type { User } from '@surayomi/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import { formatMonth } from '../../../lib/dates';

export function Profile({ user }: { user: User }): ReactNode {
  const t = useT();
  const month = formatMonth(user.createdAt);
  return (
    <View className="flex-row items-center gap-3 px-4 pt-2">
      <View className="size-12 items-center justify-center rounded-full bg-fill">
        <Glyph icon={UserRound} />
      </View>
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={1} ellipsizeMode="middle">
          {user.email ?? t('settings.profile.appleAccount')}
        </Text>
        <Text tone="ink-faint">{t('settings.profile.since', { month })}</Text>
      </View>
    </View>
  );
}
