import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { DetailScreen } from '@/components/ui/Screen';

const SOURCES = ['pose', 'stations', 'places', 'coast', 'fonts', 'icons'] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('me');
  return (
    <DetailScreen testID="credits-screen" title={t('credits.title')}>
      <RowGroup>
        {SOURCES.map((item) => (
          <ListRow
            key={item}
            testID={`credit-${item}`}
            title={t(`credits.items.${item}.title`)}
            detail={t(`credits.items.${item}.detail`)}
          />
        ))}
      </RowGroup>
    </DetailScreen>
  );
}
