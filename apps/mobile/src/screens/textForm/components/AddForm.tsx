/** The form for a new text. Saving analyses it, and opens it in the form's place. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import {
  Button,
  FormFrame,
  useLeaveGuard,
  useSheets,
  useShowToast,
} from '../../../components';
import { useAddText } from '../../../hooks/library/adding';
import type { TextDetails } from '../../../hooks/library/texts';
import { useMediaDraft } from '../../../hooks/media/media';
import { useT } from '../../../i18n/wording';
import { yieldNow } from '../../../lib/async/yielding';
import type { ImportedText } from '../../../lib/importing/importText';
import { MediaField } from '../../media/MediaField';
import { useDetailsForm } from '../useDetailsForm';
import { useSource } from '../useSource';
import { useSuggestions } from '../useSuggestions';
import { DetailsFields } from './DetailsFields';
import { SaveProgress } from './SaveProgress';
import { SourceField } from './SourceField';

export function AddForm(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const showToast = useShowToast();
  const frame = useRef<ScrollView>(null);
  const form = useDetailsForm({ title: '', authorName: '', tags: [] });
  const [suggestion, suggest] = useSuggestions(form);
  const source = useSource(suggest);
  const media = useMediaDraft(undefined);
  const adding = useAddText();
  const { isDirty, isSubmitting } = form.formState;
  const liftGuard = useLeaveGuard(
    isDirty ||
      source.pasted !== '' ||
      source.file !== null ||
      Boolean(media.change),
  );

  async function readSource(): Promise<ImportedText | null> {
    const imported = await source.read();
    if (!imported) {
      frame.current?.scrollTo({ y: 0 });
    }
    return imported;
  }

  async function save(details: TextDetails): Promise<void> {
    Keyboard.dismiss();
    // Lets the form show that it is saving.
    await yieldNow();
    const imported = await readSource();
    const textId =
      imported &&
      (await adding.add({ details, imported, media: media.change }));
    if (textId) {
      // "Discard changes?" may have been opened while the text was saving.
      sheets.close();
      liftGuard();
      navigation.dispatch(StackActions.replace('TextView', { textId }));
      if (imported.skipped > 0) {
        showToast(t('textForm.cuesSkipped', { skipped: imported.skipped }));
      }
    }
  }

  return (
    <FormFrame
      ref={frame}
      locked={isSubmitting}
      footer={
        adding.progress === null ? (
          <Button
            label={t('common.save')}
            busy={isSubmitting}
            disabled={source.picking || media.busy}
            onPress={form.handleSubmit(save, readSource)}
          />
        ) : (
          <SaveProgress share={adding.progress} onCancel={adding.cancel} />
        )
      }
    >
      <SourceField {...source} />
      <DetailsFields key={suggestion} control={form.control} />
      <MediaField {...media} />
    </FormFrame>
  );
}
