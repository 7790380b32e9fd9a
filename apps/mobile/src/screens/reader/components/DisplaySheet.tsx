/** Text size and furigana, with a sentence that shows their effect. */
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Field,
  IconButton,
  PhraseText,
  Segments,
  SheetBody,
  Text,
} from '../../../components';
import { useShownTokens } from '../../../hooks/reading/words';
import { useT } from '../../../i18n/wording';
import { furiganaModes, textSizes } from '../../../lib/preferences';
import { usePreferences } from '../../../store/preferences';

export function DisplaySheet(): ReactNode {
  const t = useT();
  const [{ textSize, furigana }, prefer] = usePreferences();
  const { data: sample = [] } = useShownTokens(t('reader.display.sample'));
  const step = textSizes.indexOf(textSize);

  return (
    <SheetBody title={t('reader.display.title')}>
      <View className="min-h-16 justify-center pb-2">
        <PhraseText tokens={sample} size={textSize} furigana={furigana} />
      </View>
      <Field label={t('reader.display.size')}>
        <View className="flex-row items-center justify-between rounded-control bg-fill p-0.5">
          <IconButton
            repeats
            icon={Minus}
            label={t('reader.display.smaller')}
            disabled={step === 0}
            onPress={() => prefer('textSize', textSizes[step - 1])}
          />
          <Text variant="label">{textSize}</Text>
          <IconButton
            repeats
            icon={Plus}
            label={t('reader.display.larger')}
            disabled={step === textSizes.length - 1}
            onPress={() => prefer('textSize', textSizes[step + 1])}
          />
        </View>
      </Field>
      <Field label={t('reader.display.furigana')}>
        <Segments
          label={t('reader.display.furigana')}
          options={furiganaModes.map(value => ({
            value,
            label: t(`reader.display.modes.${value}`),
          }))}
          value={furigana}
          onChange={mode => prefer('furigana', mode)}
        />
      </Field>
    </SheetBody>
  );
}
