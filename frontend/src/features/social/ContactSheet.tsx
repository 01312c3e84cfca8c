import {
  blockAthlete,
  type Contact,
  listChallenges,
  listFriends,
  removeFriend,
  unblockAthlete,
} from '@ows/core/contract/api/social';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';

export function ContactSheet({ contact, onClose }: { contact: Contact; onClose: () => void }): ReactElement {
  const { t } = useTranslation('social');
  const { userId, displayName: name, relation } = contact;
  const end = useApiMutation(relation === 'blocked' ? unblockAthlete : removeFriend, [
    listFriends,
    listChallenges,
  ]);
  const block = useApiMutation(blockAthlete, [listFriends, listChallenges]);

  async function act(action: typeof end | typeof block, question: 'remove' | 'block' | null): Promise<void> {
    const agreed =
      !question ||
      (await confirm({
        title: t(`friends.${question}.title`, { name }),
        message: t(`friends.${question}.message`),
        confirmLabel: t(`friends.${question}.confirm`),
        destructive: true,
      }));
    if (!agreed) return;
    action.mutate({ params: { id: userId } });
    // On a phone the sheet would cover the toast of a failure.
    onClose();
  }

  function challenge(): void {
    onClose();
    router.push({ pathname: '/challenge/new', params: { opponent: userId } });
  }

  return (
    <Sheet testID="contact-sheet" title={name} onClose={onClose}>
      <Column gap="sm">
        {relation === 'friend' && (
          <Button testID="challenge-friend" label={t('friends.challenge')} onPress={challenge} />
        )}
        <Button
          testID="end-contact"
          kind="secondary"
          label={t(`friends.end.${relation}`)}
          onPress={() => void act(end, relation === 'friend' ? 'remove' : null)}
        />
        {relation !== 'blocked' && (
          <Button
            testID="block-contact"
            kind="danger"
            label={t('friends.block.confirm')}
            onPress={() => void act(block, 'block')}
          />
        )}
      </Column>
    </Sheet>
  );
}
