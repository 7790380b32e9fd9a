/** A text's comprehension inside a ring, which turns green once the text is within reach. */
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';

import { Glyph, Ring, Text } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { settledComprehension } from '../../../lib/library/listing';
import { fitOf } from '../../../lib/library/recommendation';
import { formatComprehension } from '../../../lib/reading/comprehension';
import type { Role } from '../../../theme/tokens';

const SIZE = 56;

export function ringTone(percent: number): Role {
  return fitOf(percent) === 'stretch' ? 'info-line' : 'accent';
}

export function ComprehensionRing({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const percent = settledComprehension(text);
  if (percent === null) {
    return (
      <Ring share={0} size={SIZE}>
        <Glyph
          icon={text.staleCount > 0 ? Hourglass : Minus}
          tone="ink-faint"
          size={16}
        />
      </Ring>
    );
  }
  const figure = formatComprehension(percent);
  return (
    <Ring
      label={t('library.row.comprehension', { figure })}
      share={percent / 100}
      size={SIZE}
      tone={ringTone(percent)}
    >
      <Text variant="micro" weight="bold" maxFontSizeMultiplier={1.15}>
        {figure}
      </Text>
    </Ring>
  );
}
