import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { DetailScreen } from '@/components/ui/Screen';

const GROUPS = {
  privacy: ['camera', 'guest', 'tracks', 'map', 'ads'],
  sources: ['pose', 'stations', 'places', 'coast', 'fonts', 'icons'],
} as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('me');
  return (
    <DetailScreen testID="credits-screen" title={t('credits.title')}>
      {(['privacy', 'sources'] as const).map((group) => (
        <Section key={group} title={t(`credits.${group}`)}>
          <RowGroup>
            {GROUPS[group].map((item) => (
              <ListRow
                key={item}
                testID={`credit-${item}`}
                title={t(`credits.items.${item}.title`)}
                detail={t(`credits.items.${item}.detail`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </DetailScreen>
  );
}
