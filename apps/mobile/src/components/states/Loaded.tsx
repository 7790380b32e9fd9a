/** Shows a query's data once it is there, and its loading and error states until then. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useT } from '../../i18n/wording';
import { usePalette } from '../../theme/palette';
import { EmptyState } from './EmptyState';

export interface Loadable<T> {
  data: T | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface Props<T> {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}

export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  const t = useT();
  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('common.loadFailed')}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    );
  }
  return query.data === undefined ? <Loading /> : children(query.data);
}

/** Most loads take a few milliseconds, and a spinner for those would only flicker. */
const SPINNER_DELAY_MS = 250;

export function Loading(): ReactNode {
  const t = useT();
  const palette = usePalette();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="min-h-24 grow items-center justify-center">
      {slow && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette['ink-faint']}
        />
      )}
    </View>
  );
}
