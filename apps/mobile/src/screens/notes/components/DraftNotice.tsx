/** Says so when what is on the screen is not what is stored. */
import { limits } from '@surayomi/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../components';
import type { DraftState, NoteDraft } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';

interface Props {
  draft: NoteDraft;
  state: DraftState;
}

export function DraftNotice({
  draft,
  state: { problem, presence, folder },
}: Props): ReactNode {
  const t = useT();
  const notices = {
    titleTooLong: {
      message: t('notes.problems.titleTooLong', { count: limits.titleLength }),
    },
    bodyTooLong: { message: t('notes.problems.bodyTooLong') },
    saveFailed: {
      message: t('common.saveFailed'),
      action: { label: t('common.tryAgain'), onPress: draft.flush },
    },
    deletedElsewhere: {
      message: t('notes.deletedElsewhere'),
      // Any edit stores the whole note again.
      action: { label: t('notes.keep'), onPress: () => draft.edit({ folder }) },
    },
    stored: null,
    unwritten: null,
  };
  const notice = notices[problem ?? presence];
  return (
    notice && (
      <View className="px-4 pt-3">
        <Notice look={problem ? 'error' : 'warning'} {...notice} />
      </View>
    )
  );
}
