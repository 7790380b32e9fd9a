/** The reader's toolbar. */
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Headphones from 'lucide-react-native/icons/headphones';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BarButton, useShowToast } from '../../../components';
import { useCopyText } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';

interface Props {
  textId: string;
  onEdit: () => void;
}

export const Toolbar = memo(function Toolbar({
  textId,
  onEdit,
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const copyText = useCopyText(textId);

  function copy(): void {
    copyText.mutate(undefined, {
      onSuccess: () => showToast(t('reader.textCopied')),
    });
  }

  return (
    <View role="toolbar" className="flex-row px-1.5">
      <BarButton
        icon={Pencil}
        label={t('reader.toolbar.edit')}
        onPress={onEdit}
      />
      <BarButton icon={Copy} label={t('reader.toolbar.copy')} onPress={copy} />
      <BarButton
        icon={Headphones}
        label={t('reader.toolbar.training')}
        onPress={() => navigation.navigate('Training', { textId })}
      />
      <BarButton
        icon={Trophy}
        label={t('reader.toolbar.achievements')}
        onPress={() => navigation.navigate('Achievements', { textId })}
      />
    </View>
  );
});
