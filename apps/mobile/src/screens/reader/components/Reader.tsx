/** An open text: its header, its phrases and the bars below them. */
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { IconButton, Screen, useSheets } from '../../../components';
import {
  useAnalyseFirst,
  type TextSummary,
} from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import type { Found } from '../../../navigation/routes';
import { useReadingPlace } from '../useReadingPlace';
import { ComprehensionFigure } from './ComprehensionFigure';
import { MatchBar } from './MatchBar';
import { PhraseList } from './PhraseList';
import { PositionBar } from './PositionBar';
import { TextMenu } from './TextMenu';
import { Toolbar } from './Toolbar';

interface Props {
  text: TextSummary;
  /** The phrase to show highlighted, in place of the one where the learner stopped. */
  soughtIndex: number | null;
  found?: Found;
}

export function Reader({ text, soughtIndex, found }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const place = useReadingPlace(text, soughtIndex, found);
  useAnalyseFirst(text);

  const find = useLatestCallback(() =>
    navigation.navigate('Find', { textId: text.id }),
  );
  const edit = useLatestCallback(() =>
    navigation.navigate('TextEditor', {
      textId: text.id,
      phraseIndex: place.index,
    }),
  );
  const openMenu = useLatestCallback(() =>
    sheets.show(<TextMenu text={text} />),
  );

  const actions = (
    <>
      <ComprehensionFigure text={text} />
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
    </>
  );

  return (
    <Screen title={text.title} actions={actions}>
      <View className="flex-1 border-y-hairline border-line">
        <PhraseList
          key={place.destination.turn}
          textId={text.id}
          phraseCount={text.phraseCount}
          finished={text.finishedAt !== null}
          place={place}
        />
      </View>
      {found ? (
        <MatchBar textId={text.id} found={found} />
      ) : (
        <>
          <PositionBar
            phraseCount={text.phraseCount}
            place={place}
            onFind={find}
          />
          <Toolbar textId={text.id} onEdit={edit} />
        </>
      )}
    </Screen>
  );
}
