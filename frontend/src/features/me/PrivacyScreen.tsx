import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { DetailScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

// Health comes first, because Health Connect's privacy link opens this screen.
const GROUPS = [
  { group: 'device', items: ['health', 'camera', 'history'] },
  { group: 'server', items: ['account', 'uploads', 'tracks'] },
  { group: 'others', items: ['map', 'scanner', 'voice'] },
  { group: 'choices', items: ['export', 'erase'] },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <DetailScreen testID="privacy-screen" title={t('title')}>
      <Text color="textSoft">{t('summary')}</Text>
      {GROUPS.map(({ group, items }) => (
        <Section key={group} title={t(`groups.${group}`)}>
          <RowGroup>
            {items.map((item) => (
              <ListRow
                key={item}
                testID={`privacy-${item}`}
                title={t(`items.${item}.title`)}
                detail={t(`items.${item}.detail`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </DetailScreen>
  );
}
