import type { Station } from '@ows/core/contract/station';
import type { OpenState } from '@ows/core/stations/openingHours';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { space } from '@/theme';
import { answerWords, CHOICE_FACTS, factLabel } from '../facts';
import { canBeCorrected } from '../standing';
import { ALWAYS_OPEN } from './useOpenState';

const WITHIN_A_DAY_MINUTES = 20 * 60;

/** "Open until 22:00", "Closed until Mon 06:00" or "Open now". */
export function openWords({ isOpen, until }: OpenState): string {
  const state = isOpen ? 'open' : 'closed';
  if (!until) return t(`stations:hours.${state}`);
  const time = dayjs(until.clock).format(until.inMinutes < WITHIN_A_DAY_MINUTES ? 'HH:mm' : 'ddd HH:mm');
  return t(`stations:hours.${state}Until`, { time });
}

function LinkRow({ link }: { link: string }): ReactElement | null {
  // The pack is read without its schema, so the scheme is checked where it matters.
  const host = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]+)/i.exec(link)?.[1];
  if (!host) return null;
  const open = (): void =>
    void Linking.openURL(link).catch(() => toast(t('stations:facts.noBrowser'), 'fault'));
  return <ListRow testID="fact-link" icon="open" title={host} detail={factLabel('link')} onPress={open} />;
}

export function FactsSection({
  station,
  open,
}: {
  station: Station;
  open: OpenState | null;
}): ReactElement | null {
  const facts = station.facts ?? {};
  const { openingHours, directions, link } = facts;
  const answered = CHOICE_FACTS.flatMap(({ id, icon }) => {
    const answer = facts[id];
    return answer === undefined ? [] : { id, icon, answer };
  });
  const invites = answered.length < CHOICE_FACTS.length && canBeCorrected(station);
  if (answered.length === 0 && !openingHours && !directions && !link && !invites) return null;

  return (
    <Section title={t('stations:facts.title')}>
      <RowGroup>
        {answered.length > 0 && (
          <View style={styles.grid}>
            {answered.map(({ id, icon, answer }) => (
              <Row key={id} testID={`fact-${id}`} gap="md" style={styles.cell}>
                <Icon
                  name={icon}
                  size={20}
                  color={answer === false || answer === 'no' ? 'muted' : 'emberLight'}
                />
                <View style={styles.words}>
                  <Text variant="caption" color="muted">
                    {factLabel(id)}
                  </Text>
                  <Text variant="strong">
                    {id === 'fee' && !answer ? t('stations:facts.free') : answerWords(answer)}
                  </Text>
                </View>
              </Row>
            ))}
          </View>
        )}
        {openingHours && (
          <ListRow
            testID="fact-openingHours"
            icon="time"
            title={open ? openWords(open) : factLabel('openingHours')}
            detail={openingHours === ALWAYS_OPEN ? t('stations:hours.always') : openingHours}
          />
        )}
        {directions && (
          <ListRow
            testID="fact-directions"
            icon="compass"
            title={factLabel('directions')}
            detail={directions}
          />
        )}
        {link && <LinkRow link={link} />}
        {invites && (
          <ListRow
            testID="add-facts"
            icon="add"
            title={t('stations:facts.invite')}
            detail={answered.length === 0 ? t('stations:facts.inviteDetail') : undefined}
            onPress={() => router.push(`/station/${station.id}/edit?show=facts`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.sm, paddingHorizontal: space.xs },
  cell: { width: '50%', paddingVertical: space.sm, paddingLeft: space.md },
  words: { flex: 1 },
});
