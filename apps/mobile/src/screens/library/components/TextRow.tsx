/** One text of the library. A tap opens it. */
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Film from 'lucide-react-native/icons/film';
import Headphones from 'lucide-react-native/icons/headphones';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Glyph, IconButton, Text, useSheets } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { percentRead } from '../../../lib/library/listing';
import { framed } from '../../../react/framed';
import { ComprehensionRing } from './ComprehensionRing';
import { FitReason } from './FitReason';
import { TextActions } from './TextActions';

const mediaIcons = { audio: Headphones, video: Film };

// A search or a scroll hands the row another text.
const FramedView = framed(View);
const FramedPressable = framed(Pressable);

interface Props {
  text: TextSummary;
  /** Says how well it suits the learner. */
  recommended: boolean;
}

export const TextRow = memo(function TextRow({
  text,
  recommended,
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const open = useLatestCallback(() =>
    navigation.navigate('TextView', { textId: text.id }),
  );
  const showActions = useLatestCallback(() =>
    sheets.show(<TextActions text={text} />),
  );

  return (
    <FramedView className="flex-row items-center border-b-hairline border-line pr-1.5">
      <FramedPressable
        role="button"
        testID="text-row"
        onPress={open}
        onLongPress={showActions}
        className="flex-1 flex-row-reverse items-center gap-3.5 py-3.5 pl-4 active:opacity-60"
      >
        <FramedView className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={2}>
            {text.title}
          </Text>
          {text.authorName !== null && (
            <Text tone="ink-soft" numberOfLines={1}>
              {text.authorName}
            </Text>
          )}
          <Counts text={text} />
          {recommended && <FitReason text={text} />}
        </FramedView>
        {/* Drawn first, but read out after the title. */}
        <ComprehensionRing text={text} />
      </FramedPressable>
      <IconButton
        icon={Ellipsis}
        tone="ink-faint"
        label={t('common.actionsFor', { name: text.title })}
        onPress={showActions}
      />
    </FramedView>
  );
});

function Counts({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const { staleCount, wordCount, uniqueKanji, finishedAt, mediaKind } = text;
  const percent = percentRead(text);
  const facts = [
    staleCount > 0
      ? t('library.row.analysing')
      : t('common.words', { count: wordCount }),
    t('library.row.kanji', { count: uniqueKanji }),
    finishedAt
      ? t('library.row.finished')
      : percent && t('library.row.read', { percent }),
  ];
  const line = (
    <Text variant="caption" tone="ink-faint" className="shrink">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
  return mediaKind ? (
    <View className="flex-row items-center gap-1.5">
      {line}
      <View role="img" aria-label={t(`library.row.${mediaKind}`)}>
        <Glyph icon={mediaIcons[mediaKind]} tone="ink-faint" size={13} />
      </View>
    </View>
  ) : (
    line
  );
}
