/** A text's title, author and tags. */
import { memo, type ReactNode } from 'react';

import { useT } from '../../../i18n/wording';
import type { DetailsControl } from '../useDetailsForm';
import { AuthorField } from './AuthorField';
import { DetailsInput } from './DetailsInput';
import { TagsField } from './TagsField';

export const DetailsFields = memo(function DetailsFields({
  control,
}: {
  control: DetailsControl;
}): ReactNode {
  const t = useT();
  return (
    <>
      <DetailsInput
        control={control}
        name="title"
        label={t('textForm.title')}
      />
      <AuthorField control={control} />
      <TagsField control={control} />
    </>
  );
});
