/** The sentence being explained, as the reader sets it. */
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, PhraseText } from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { usePreferences } from '../../../store/preferences';
import { useServices } from '../../../store/services';

export function Sentence({ phrase }: { phrase: ShownPhrase }): ReactNode {
  const t = useT();
  const [{ textSize, furigana }] = usePreferences();
  const { device } = useServices();
  return (
    <View className="-mr-2.5 flex-row items-end">
      <View className="flex-1 pb-1.5">
        <PhraseText
          tokens={phrase.tokens}
          size={textSize}
          furigana={furigana}
        />
      </View>
      <IconButton
        icon={Volume2}
        label={t('dictionary.speak')}
        onPress={() => device.speak(phrase.content)}
      />
    </View>
  );
}
