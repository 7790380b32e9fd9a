/** Says why the list is empty, and what would fill it. */
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState, Loading } from '../../../components';
import { useIsFirstSync } from '../../../hooks/account/sync';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import type { Listing } from '../useListing';

const icons = {
  noTexts: BookOpen,
  noMatch: SearchX,
  noRecommendation: Compass,
  allFinished: CircleCheck,
};

interface Props {
  texts: TextSummary[];
  listing: Listing;
}

function causeOf({ texts, listing }: Props): keyof typeof icons {
  if (listing.total > 0) {
    return 'noMatch';
  }
  if (listing.tab === 'all') {
    return 'noTexts';
  }
  return texts.some(text => text.finishedAt)
    ? 'allFinished'
    : 'noRecommendation';
}

export function NothingListed(props: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const arriving =
    useIsFirstSync() || props.texts.some(text => text.staleCount > 0);
  const cause = causeOf(props);
  const add = {
    icon: Plus,
    label: t('common.add'),
    onPress: () => navigation.navigate('TextForm', {}),
  };

  return arriving && cause !== 'noMatch' ? (
    <Loading />
  ) : (
    <EmptyState
      icon={icons[cause]}
      title={t(`library.empty.${cause}.title`)}
      message={t(`library.empty.${cause}.message`)}
      action={cause === 'noMatch' ? undefined : add}
    />
  );
}
