import { acceptFriend, type Contact, listFriends } from '@ows/core/contract/api/social';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation, useApiQuery } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Failed, Loading } from '@/components/ui/States';
import { space } from '@/theme';
import { ContactSheet } from './ContactSheet';
import { OwnCode } from './OwnCode';
import { useKeptFresh } from './useKeptFresh';

const ICONS: Record<Contact['relation'], IconName> = {
  incoming: 'person-add',
  friend: 'person',
  outgoing: 'time',
  blocked: 'ban',
};

function ContactRow({ contact, onOpen }: { contact: Contact; onOpen: () => void }): ReactElement {
  const { t } = useTranslation('social');
  const accept = useApiMutation(acceptFriend, [listFriends]);
  const { userId, displayName: name, relation } = contact;
  const row = <ListRow testID={`contact-${relation}`} title={name} icon={ICONS[relation]} onPress={onOpen} />;
  if (relation !== 'incoming') return row;
  return (
    <>
      {row}
      <Button
        testID="accept-friend"
        kind="secondary"
        icon="checkmark"
        label={t('accept')}
        aria-label={t('friends.acceptNamed', { name })}
        busy={accept.isPending}
        onPress={() => accept.mutate({ params: { id: userId } })}
        style={styles.accept}
      />
    </>
  );
}

export function Friends(): ReactElement {
  const { t } = useTranslation('social');
  const { data, error, refetch } = useApiQuery(listFriends, {});
  const [openId, setOpenId] = useState<string | null>(null);
  useKeptFresh(listFriends);
  if (!data) return error ? <Failed message={error.message} onRetry={() => void refetch()} /> : <Loading />;

  const opened = data.contacts.find(({ userId }) => userId === openId);
  function group(relation: Contact['relation']): ReactElement | null {
    const contacts = data?.contacts.filter((contact) => contact.relation === relation) ?? [];
    if (contacts.length === 0) return null;
    return (
      <Section title={t(`friends.groups.${relation}`)}>
        <RowGroup>
          {contacts.map((contact) => (
            <ContactRow key={contact.userId} contact={contact} onOpen={() => setOpenId(contact.userId)} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <>
      {group('incoming')}
      <OwnCode code={data.code} />
      {data.contacts.length === 0 && <Notice testID="no-friends" message={t('friends.none')} />}
      {group('friend')}
      {group('outgoing')}
      {group('blocked')}
      {opened && <ContactSheet contact={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ accept: { margin: space.md, marginTop: 0 } });
