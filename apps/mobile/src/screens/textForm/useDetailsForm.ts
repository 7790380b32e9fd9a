/** The rules and state of a text's title, author and tags. */
import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters, limits } from '@surayomi/contract';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useTags, type TextDetails } from '../../hooks/library/texts';
import { useT } from '../../i18n/wording';
import { parseTags } from '../../lib/library/tags';
import { cleanLine } from '../../lib/text/clean';

export interface TypedDetails extends TextDetails {
  /** As typed, with commas between. */
  newTags: string;
}

export type DetailsForm = UseFormReturn<TypedDetails, unknown, TextDetails>;
export type DetailsControl = Control<TypedDetails, unknown, TextDetails>;

function detailsSchema(
  t: TFunction,
  knownTags: readonly string[],
): z.ZodType<TextDetails, TypedDetails> {
  const line = (count: number): z.ZodString =>
    z
      .string()
      .overwrite(cleanLine)
      .refine(
        typed => countCharacters(typed) <= count,
        t('common.tooLong', { count }),
      );
  const tagsAreShort = (typed: string): boolean =>
    parseTags(typed, []).every(tag => countCharacters(tag) <= limits.tagLength);

  return z
    .object({
      title: line(limits.titleLength).min(1, t('textForm.titleMissing')),
      authorName: line(limits.authorNameLength),
      tags: z.array(z.string()),
      newTags: z
        .string()
        .refine(
          tagsAreShort,
          t('textForm.tagTooLong', { count: limits.tagLength }),
        ),
    })
    .transform(({ tags, newTags, ...details }) => ({
      ...details,
      tags: [...new Set([...tags, ...parseTags(newTags, knownTags)])],
    }))
    .refine(({ tags }) => tags.length <= limits.tagsPerText, {
      path: ['newTags'],
      error: t('textForm.tooManyTags', { count: limits.tagsPerText }),
    });
}

export function useDetailsForm(initial: TextDetails): DetailsForm {
  const t = useT();
  const { data: tags } = useTags();
  const schema = useMemo(() => detailsSchema(t, tags ?? []), [t, tags]);
  return useForm({
    defaultValues: { ...initial, newTags: '' },
    resolver: zodResolver(schema),
  });
}
