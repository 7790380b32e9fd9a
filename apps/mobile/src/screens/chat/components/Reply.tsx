/** The AI's reply. Its Japanese is coloured and can be tapped, as in the reader. */
import Copy from 'lucide-react-native/icons/copy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, PhraseText, useShowToast } from '../../../components';
import { useShownTokens } from '../../../hooks/reading/words';
import { useT } from '../../../i18n/wording';
import { japaneseOf, replyLines } from '../../../lib/ai/replyLines';
import { usePreferences } from '../../../store/preferences';
import { useServices } from '../../../store/services';
import { useLookUp } from '../../dictionary/useLookUp';
import { ProseLine } from './ProseLine';

export function Reply({ content }: { content: string }): ReactNode {
  const t = useT();
  const [{ textSize, furigana }] = usePreferences();
  const { device } = useServices();
  const showToast = useShowToast();
  const lookUp = useLookUp();
  const { data: tokens } = useShownTokens(content);
  const lines = useMemo(
    () => replyLines(content, tokens ?? []),
    [content, tokens],
  );
  const spoken = japaneseOf(lines);

  async function copy(): Promise<void> {
    await device.copyText(content);
    showToast(t('common.copied'));
  }

  return (
    <View className="pt-1">
      <View testID="reply" className="gap-2 px-4">
        {lines.map((line, at) =>
          line.language === 'japanese' ? (
            <PhraseText
              key={at}
              tokens={line.tokens}
              size={textSize}
              furigana={furigana}
              onPressToken={lookUp}
            />
          ) : (
            <ProseLine key={at} tokens={line.tokens} onPressToken={lookUp} />
          ),
        )}
      </View>
      <View className="flex-row px-1">
        {spoken !== '' && (
          <IconButton
            icon={Volume2}
            tone="ink-faint"
            label={t('chat.listen')}
            onPress={() => device.speak(spoken)}
          />
        )}
        <IconButton
          icon={Copy}
          tone="ink-faint"
          label={t('chat.copyReply')}
          onPress={copy}
        />
      </View>
    </View>
  );
}
