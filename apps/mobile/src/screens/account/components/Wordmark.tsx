/** The app's mark, as in assets/icon.svg, with its name and a line of text. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Text, useIsShortScreen } from '../../../components';
import { useT } from '../../../i18n/wording';
import { palettes } from '../../../theme/tokens';

/** The icon keeps its colours in the dark. */
const { accent, 'on-accent': onAccent } = palettes.light;

export function Wordmark({ caption }: { caption: string }): ReactNode {
  const t = useT();
  const short = useIsShortScreen();
  const size = short ? 40 : 72;
  return (
    <View
      className={clsx(
        'grow items-center justify-center gap-1',
        short ? 'py-2' : 'py-6',
      )}
    >
      <View
        className={clsx(
          'items-center justify-center gap-3',
          short && 'flex-row flex-wrap',
        )}
      >
        <View aria-hidden>
          <Svg width={size} height={size} viewBox="0 0 108 108">
            <Rect width={108} height={108} rx={24} fill={accent} />
            <G fill="none" stroke={onAccent}>
              <Path
                d="M69 29H39.5a12.5 12.5 0 0 0 0 25H48a12.5 12.5 0 0 1 0 25H27"
                strokeWidth={10}
                strokeLinecap="round"
              />
              <Circle cx={79} cy={75.75} r={6} strokeWidth={4.5} />
            </G>
          </Svg>
        </View>
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
      </View>
      <Text variant="prose" tone="ink-soft" className="text-center">
        {caption}
      </Text>
    </View>
  );
}
