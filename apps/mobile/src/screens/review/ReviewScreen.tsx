/** Review, of words or of kanji: one sitting of flashcards, then its summary. */
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton, Loaded, Screen } from '../../components';
import { useSitting, useSittingCards } from '../../hooks/study/review';
import { useT } from '../../i18n/wording';
import { scopeAfter } from '../../lib/review/scope';
import type { ScreenProps } from '../../navigation/routes';
import { Deck } from './components/Deck';
import { SittingProgress } from './components/SittingProgress';
import { Summary } from './components/Summary';

export function ReviewScreen({
  route: { params: scope },
  navigation,
}: ScreenProps<'Review'>): ReactNode {
  const t = useT();
  const drawn = useSittingCards(scope);
  const sitting = useSitting(drawn.data?.length ?? 0);
  const { current, outcomes, turn } = sitting;

  return (
    <Screen
      title={t(scope.deck === 'kanji' ? 'review.kanji' : 'review.words')}
      actions={
        <IconButton
          repeats
          icon={Undo2}
          label={t('review.undo')}
          disabled={turn === 0}
          onPress={sitting.undo}
        />
      }
    >
      <Loaded query={drawn}>
        {cards =>
          current === undefined ? (
            <Summary
              outcomes={outcomes}
              rest={scopeAfter(scope, cards)}
              onContinue={next => navigation.replace('Review', next)}
              onDone={navigation.goBack}
            />
          ) : (
            <>
              <SittingProgress {...sitting} />
              <Deck cards={cards} sitting={sitting} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
