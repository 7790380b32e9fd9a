/** The form for the details of a text in the library. Its wording is changed in the editor. */
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import {
  Button,
  FormFrame,
  useLeaveGuard,
  useShowToast,
} from '../../../components';
import { useEditDetails } from '../../../hooks/library/texts';
import { useMediaDraft } from '../../../hooks/media/media';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { MediaField } from '../../media/MediaField';
import { useDetailsForm } from '../useDetailsForm';
import { DetailsFields } from './DetailsFields';

export function EditForm({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { id: textId, title, authorName, tags } = text;
  const form = useDetailsForm({ title, authorName: authorName ?? '', tags });
  const media = useMediaDraft(textId);
  const edit = useEditDetails(textId);
  const { isDirty } = form.formState;
  const liftGuard = useLeaveGuard(isDirty || media.change !== undefined);

  function leave(): void {
    liftGuard();
    navigation.goBack();
    showToast(t('textForm.saved'));
  }

  const save = form.handleSubmit(details =>
    edit.mutate(
      { details: isDirty ? details : undefined, media: media.change },
      { onSuccess: leave },
    ),
  );

  return (
    <FormFrame
      locked={edit.isPending}
      footer={
        <Button
          label={t('common.save')}
          busy={edit.isPending}
          disabled={media.busy}
          onPress={save}
        />
      }
    >
      <DetailsFields control={form.control} />
      <MediaField {...media} />
      <Button
        look="outlined"
        icon={Pencil}
        label={t('library.menu.wording')}
        onPress={() => navigation.navigate('TextEditor', { textId })}
      />
    </FormFrame>
  );
}
