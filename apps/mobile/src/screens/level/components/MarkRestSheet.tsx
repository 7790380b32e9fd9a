/** Asks before marking a text's unknown words as known, and shows the rarest of them. */
import type { ReactNode } from 'react';

import {
  Button,
  LabelledMeter,
  Loaded,
  SheetBody,
  SheetButtons,
  Text,
  useSheets,
  useShowToast,
} from '../../../components';
import {
  useMarker,
  useRestOfText,
  type RestOfText,
} from '../../../hooks/level/markings';
import { useT } from '../../../i18n/wording';
import { useTakeBack } from '../useTakeBack';

interface Props {
  textId: string;
  lastIndex?: number;
}

type Reach = 'whole' | 'upToHere';

export function MarkRestSheet({ textId, lastIndex }: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const showToast = useShowToast();
  const marker = useMarker();
  const started = marker.isPending || marker.isSuccess;
  const rest = useRestOfText(textId, lastIndex, !started);
  const { takeBack } = useTakeBack();
  const reach = lastIndex === undefined ? 'whole' : 'upToHere';

  async function mark({ title, words }: RestOfText): Promise<void> {
    const marking = await marker
      .mutateAsync(
        { kind: 'restOfText', subject: title, status: 'known', words, textId },
        { onSuccess: sheets.close },
      )
      .catch(() => null);
    if (marking) {
      showToast(t('level.markings.known', { count: marking.wordCount }), {
        label: t('common.undo'),
        onPress: () => takeBack(marking),
      });
    }
  }

  const found = rest.data;
  const buttons = found?.words.length ? (
    <SheetButtons
      confirmLabel={t('level.rest.confirm')}
      busy={rest.isFetching}
      onConfirm={() => mark(found)}
    />
  ) : (
    <Button look="quiet" label={t('common.done')} onPress={sheets.close} />
  );
  return (
    <SheetBody
      title={t(`level.rest.${reach}`)}
      footer={
        started ? (
          <LabelledMeter
            label={t('level.markings.progress')}
            share={marker.share}
          />
        ) : (
          !rest.isPending && buttons
        )
      }
    >
      <Loaded query={rest}>
        {data => <Words rest={data} reach={reach} />}
      </Loaded>
    </SheetBody>
  );
}

function Words({
  rest,
  reach,
}: {
  rest: RestOfText | null;
  reach: Reach;
}): ReactNode {
  const t = useT();
  if (!rest?.words.length) {
    return (
      <Text variant="prose" tone="ink-soft">
        {t(rest ? 'level.rest.none' : 'overview.analysing')}
      </Text>
    );
  }
  const { words, examples } = rest;
  return (
    <>
      <Text variant="prose" tone="ink-soft">
        {t(`level.rest.message.${reach}`, { count: words.length })}
      </Text>
      <Text variant="prose" className="rounded-control bg-fill p-3">
        {examples.join('、') + (words.length > examples.length ? '…' : '')}
      </Text>
    </>
  );
}
