/** New tags are typed, and those that the library has are switched on and off. */
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../../components';
import { useTags } from '../../../hooks/library/texts';
import { useT } from '../../../i18n/wording';
import type { DetailsControl } from '../useDetailsForm';
import { DetailsInput } from './DetailsInput';

/** A rarer tag can still be typed. */
const MOST_OFFERED = 12;

export function TagsField({ control }: { control: DetailsControl }): ReactNode {
  const t = useT();
  const { value: chosen, onChange } = useController({
    control,
    name: 'tags',
  }).field;
  const [initial] = useState(chosen);
  const common = useTags().data?.slice(0, MOST_OFFERED) ?? [];

  function toggle(tag: string): void {
    const others = chosen.filter(other => other !== tag);
    onChange(chosen.includes(tag) ? others : [...others, tag]);
  }

  return (
    <View className="gap-1">
      <DetailsInput
        control={control}
        name="newTags"
        label={t('textForm.tags')}
        placeholder={t('textForm.tagsPlaceholder')}
        autoCapitalize="none"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {[...new Set([...initial, ...common, ...chosen])].map(tag => (
          <Chip
            key={tag}
            label={tag}
            selected={chosen.includes(tag)}
            onPress={() => toggle(tag)}
          />
        ))}
      </View>
    </View>
  );
}
