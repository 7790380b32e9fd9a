/** Shows sign-in or the learner's own app, and lifts the launch screen when either is ready. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SheetHost } from '../components';
import { OpenFailedScreen } from '../screens/account/OpenFailedScreen';
import { AchievementAnnouncer } from '../screens/achievements/AchievementAnnouncer';
import { LearnerProvider, useOpenLearner } from '../store/learner';
import { useServices } from '../store/services';
import { useSession } from '../store/session';
import { useScheme } from '../theme/palette';
import { palettes, type Scheme } from '../theme/tokens';
import { pickBranch } from './branch';
import { SignedInScreens } from './SignedInScreens';
import { SignedOutScreens } from './SignedOutScreens';

function navigationTheme(scheme: Scheme): Theme {
  const { page, ink, line, accent, danger } = palettes[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      background: page,
      card: page,
      text: ink,
      border: line,
      primary: accent,
      notification: danger,
    },
  };
}

export function Root({
  stackOptions,
}: {
  stackOptions?: NativeStackNavigationOptions;
}): ReactNode {
  const { device } = useServices();
  const branch = pickBranch(useSession());
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const options = {
    headerShown: false,
    // iOS 26 would swipe back from anywhere, even from a slider.
    fullScreenGestureEnabled: false,
    ...stackOptions,
  };

  return (
    <View className="flex-1 bg-page">
      <NavigationContainer
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => device.hideLaunchScreen()}
      >
        {branch.name === 'signIn' && (
          <SheetHost>
            <SignedOutScreens options={options} />
          </SheetHost>
        )}
        {branch.name === 'main' && (
          <WithLearner key={branch.userId} userId={branch.userId}>
            <SheetHost>
              <SignedInScreens options={options} />
              <AchievementAnnouncer />
            </SheetHost>
          </WithLearner>
        )}
      </NavigationContainer>
    </View>
  );
}

function WithLearner({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  const { learner, error, retry } = useOpenLearner(userId);
  if (learner) {
    return <LearnerProvider value={learner}>{children}</LearnerProvider>;
  }
  return error === undefined ? null : (
    <OpenFailedScreen error={error} onRetry={retry} />
  );
}
