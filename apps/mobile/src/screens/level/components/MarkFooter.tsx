/** The controls that start a marking, which give way to its progress. */
import type { ReactNode } from 'react';

import { Footer, LabelledMeter } from '../../../components';
import type { Marker } from '../../../hooks/level/markings';
import { useT } from '../../../i18n/wording';

interface Props {
  marker: Marker;
  children: ReactNode;
}

export function MarkFooter({ marker, children }: Props): ReactNode {
  const t = useT();
  return (
    <Footer>
      {marker.isPending ? (
        <LabelledMeter
          label={t('level.markings.progress')}
          share={marker.share}
        />
      ) : (
        children
      )}
    </Footer>
  );
}
