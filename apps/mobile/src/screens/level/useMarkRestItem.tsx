/** The menu item that marks a text's unknown words as known. */
import CheckCheck from 'lucide-react-native/icons/check-check';

import { useSheets, type MenuItem } from '../../components';
import { useT } from '../../i18n/wording';
import { MarkRestSheet } from './components/MarkRestSheet';

/** For the whole text, or up to and including the phrase at `lastIndex`. */
export function useMarkRestItem(textId: string, lastIndex?: number): MenuItem {
  const t = useT();
  const sheets = useSheets();
  return {
    icon: CheckCheck,
    title: t(
      lastIndex === undefined ? 'level.rest.whole' : 'level.rest.upToHere',
    ),
    onPress: () =>
      sheets.show(<MarkRestSheet textId={textId} lastIndex={lastIndex} />),
  };
}
