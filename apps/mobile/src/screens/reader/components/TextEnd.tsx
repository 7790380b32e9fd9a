/** What follows the last phrase: the offer to mark the text as finished. */
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Divider, Text } from '../../../components';
import { useSetFinished } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';

interface Props {
  textId: string;
  finished: boolean;
}

export const TextEnd = memo(function TextEnd({
  textId,
  finished,
}: Props): ReactNode {
  const t = useT();
  const { mutate: setFinished } = useSetFinished(textId);
  // The room below keeps the button clear of a toast.
  return (
    <View className="items-center gap-4 px-4 pb-20 pt-10">
      <Divider>
        <Text variant="footnote" tone="ink-faint">
          {t(finished ? 'reader.end.finished' : 'reader.end.reached')}
        </Text>
      </Divider>
      <Button
        look={finished ? 'outlined' : 'tinted'}
        size="small"
        icon={finished ? undefined : Check}
        label={t(finished ? 'reader.end.unfinish' : 'reader.end.finish')}
        onPress={() => setFinished(!finished)}
      />
    </View>
  );
});
