/** The header's comprehension figure. It opens the text's overview. */
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Ring, Text } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { formatComprehension } from '../../../lib/reading/comprehension';
import { ringTone } from '../../library/components/ComprehensionRing';

export const ComprehensionFigure = memo(function ComprehensionFigure({
  text,
}: {
  text: TextSummary;
}): ReactNode {
  const t = useT();
  const navigation = useNavigation();

  if (text.staleCount > 0) {
    return (
      <Text variant="footnote" tone="ink-faint">
        {t('reader.analysing')}
      </Text>
    );
  }
  if (text.comprehension === null) {
    return null;
  }
  const figure = formatComprehension(text.comprehension);
  return (
    <Pressable
      role="button"
      aria-label={t('reader.comprehension', { figure })}
      onPress={() => navigation.navigate('TextOverview', { textId: text.id })}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5 rounded-full border-hairline border-line-strong py-1.5 pl-2 pr-2.5">
        <Ring
          share={text.comprehension / 100}
          tone={ringTone(text.comprehension)}
          size={16}
          stroke={3}
        />
        <Text variant="footnote" weight="bold">
          {figure}
        </Text>
      </View>
    </Pressable>
  );
});
