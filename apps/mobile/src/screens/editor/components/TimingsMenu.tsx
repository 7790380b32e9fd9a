/** The ways to time a text: by ear, by typing, or by shifting what is there. */
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';

import { MenuSheet, useSheets, type MenuItem } from '../../../components';
import { useT } from '../../../i18n/wording';
import { timingProblem } from '../../../lib/editing/problems';
import { isTimed } from '../../../lib/media/time';
import { PhrasePlayer } from '../../media/PhrasePlayer';
import { ShiftSheet, type ShiftTask } from './ShiftSheet';

interface Props extends ShiftTask {
  textId: string;
  onTap: (fromIndex: number) => void;
  /** Left out once the fields are showing. */
  onType?: () => void;
}

export function TimingsMenu({
  textId,
  onTap,
  onType,
  ...task
}: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const { phrases, selected } = task;
  const firstUntimed = phrases.findIndex(phrase => !isTimed(phrase));

  function tapFrom(index: number, subtitle?: string): MenuItem {
    const title =
      index === 0
        ? t('editor.timings.tap')
        : t('editor.timings.tapFrom', { phrase: index + 1 });
    return { icon: Pointer, title, subtitle, onPress: () => onTap(index) };
  }

  return (
    <MenuSheet
      title={t('editor.timings.title')}
      items={[
        tapFrom(0, t('editor.timings.tapHelp')),
        firstUntimed > 0 &&
          tapFrom(firstUntimed, t('editor.timings.firstUntimed')),
        selected > 0 && selected !== firstUntimed && tapFrom(selected),
        onType !== undefined && {
          icon: KeyboardIcon,
          title: t('editor.timings.type'),
          subtitle: t('editor.timings.typeHelp'),
          onPress: onType,
        },
        phrases.some(isTimed) && {
          icon: MoveHorizontal,
          title: t('editor.shift.title'),
          subtitle: t('editor.shift.help'),
          onPress: () => sheets.show(<ShiftSheet {...task} />),
        },
      ]}
    >
      {!timingProblem(phrases[selected]) && (
        <PhrasePlayer
          phrase={{ ...phrases[selected], textId }}
          className="mx-4 mb-2"
        />
      )}
    </MenuSheet>
  );
}
