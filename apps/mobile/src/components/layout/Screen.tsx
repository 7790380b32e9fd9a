/** The frame of every screen: an opaque page with a header, clear of the insets and the keyboard. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, useContext, useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '../../i18n/wording';
import { IconButton } from '../buttons/IconButton';
import { guardDoubleTap } from '../DoubleTapGuard';
import { Text } from '../Text';

interface Props {
  /** Without a title there is no header. */
  title?: string;
  /** The header's right side. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, actions, children }: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  // Opening and closing both put other controls under the finger.
  useLayoutEffect(() => {
    if (!isTab) {
      guardDoubleTap();
      return guardDoubleTap;
    }
  }, [isTab]);

  return (
    <View className="flex-1 bg-page" style={insets}>
      {title !== undefined && (
        <View
          className={clsx(
            'min-h-14 flex-row items-center pr-1.5',
            isTab ? 'pl-4' : 'pl-1.5',
          )}
        >
          {!isTab && <BackButton />}
          <Text
            role={title ? 'heading' : undefined}
            variant="heading"
            numberOfLines={1}
            className="flex-1 pr-2"
          >
            {title}
          </Text>
          {actions}
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const BackButton = memo(function BackButton(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      tone="ink"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
});
