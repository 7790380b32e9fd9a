/** About: the version, and credit for the work that the app is built on. */
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, ScrollView } from 'react-native';

import { Glyph, Row, RowGroup, Screen } from '../../components';
import { useT } from '../../i18n/wording';
import { appVersion } from '../../lib/appVersion';
import { Wordmark } from '../account/components/Wordmark';

const groups = [
  { name: 'dictionary', credits: ['jmdict'] },
  { name: 'corpora', credits: ['tanaka', 'wikipedia'] },
  { name: 'design', credits: ['noto', 'pretendard', 'lucide'] },
] as const;

const pages = {
  jmdict: 'https://www.edrdg.org/edrdg/licence.html',
  tanaka: 'https://tatoeba.org/en/downloads',
  wikipedia: 'https://github.com/ku-nlp/WikipediaAnnotatedCorpus',
  noto: 'https://fonts.google.com/noto/specimen/Noto+Sans+JP',
  pretendard: 'https://github.com/orioncactus/pretendard',
  lucide: 'https://lucide.dev/license',
};

export function AboutScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollView contentContainerClassName="pb-6">
        <Wordmark
          caption={t('settings.about.version', { version: appVersion })}
        />
        {groups.map(({ name, credits }) => (
          <RowGroup key={name} label={t(`settings.about.${name}`)}>
            {credits.map(credit => (
              <Row
                key={credit}
                title={t(`settings.about.credits.${credit}.name`)}
                subtitle={t(`settings.about.credits.${credit}.terms`)}
                trailing={
                  <Glyph icon={ExternalLink} tone="ink-faint" size={18} />
                }
                onPress={() => Linking.openURL(pages[credit])}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollView>
    </Screen>
  );
}
