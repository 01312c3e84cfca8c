import { createInvite, INVITE_DAYS } from '@ows/core/contract/api/accounts';
import { listFriends, renewFriendCode } from '@ows/core/contract/api/social';
import { formatFriendCode, friendPath } from '@ows/core/social/friendCode';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { API_ORIGIN } from '@/api/address';
import { useApiMutation } from '@/api/queries';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Column, Row } from '@/components/ui/Layout';
import { shareMessage } from '@/components/ui/shareMessage';
import { Sheet } from '@/components/ui/Sheet';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { radius } from '@/theme';

const QrCode = lazy(() => import('./QrCode'));

const linkTo = (code: string): string => `${API_ORIGIN}${friendPath(code)}`;

function QrSheet({ code, onClose }: { code: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('social');
  const renew = useApiMutation(renewFriendCode, [listFriends]);
  async function askToRenew(): Promise<void> {
    const question = {
      title: t('code.renewTitle'),
      message: t('code.renewMessage'),
      confirmLabel: t('code.renew'),
    };
    if (await confirm(question)) renew.mutate({});
  }
  return (
    <Sheet testID="qr-sheet" title={t('code.title')} onClose={onClose}>
      <Column>
        <View role="img" accessible aria-label={t('code.qr')} style={styles.qr}>
          <Suspense fallback={<Loading />}>
            <QrCode text={linkTo(code)} />
          </Suspense>
        </View>
        <Text variant="numeral" center selectable>
          {formatFriendCode(code)}
        </Text>
        <Button
          testID="renew-code"
          kind="quiet"
          label={t('code.renew')}
          busy={renew.isPending}
          onPress={() => void askToRenew()}
        />
      </Column>
    </Sheet>
  );
}

/** The link is shown before it is shared: a browser opens its share sheet only straight after a tap. */
function InviteSheet({ url, onClose }: { url: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('social');
  const share = (
    <Button
      testID="share-invite"
      label={t('invite.share')}
      onPress={() => void shareMessage(t('invite.message', { url }))}
    />
  );
  return (
    <Sheet testID="invite-sheet" title={t('invite.title')} onClose={onClose} footer={share}>
      <Text color="textSoft">{t('invite.about', { days: INVITE_DAYS })}</Text>
      <Card>
        <Text variant="small" selectable testID="invite-url">
          {url}
        </Text>
      </Card>
    </Sheet>
  );
}

export function OwnCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('social');
  const [showsQr, setShowsQr] = useState(false);
  const invite = useApiMutation(createInvite);
  const shown = formatFriendCode(code);
  return (
    <Card>
      <Row>
        <Column grow gap="xs">
          <Text variant="label" color="muted">
            {t('code.title')}
          </Text>
          <Text
            variant="numeral"
            selectable
            maxFontSizeMultiplier={1}
            testID="friend-code"
            aria-label={[...code].join(' ')}
          >
            {shown}
          </Text>
        </Column>
        <IconButton
          testID="show-qr"
          solid
          icon="qr-code"
          label={t('code.showQr')}
          onPress={() => setShowsQr(true)}
        />
        <IconButton
          testID="share-code"
          solid
          icon="share-outline"
          label={t('code.share')}
          onPress={() => void shareMessage(t('code.message', { code: shown, url: linkTo(code) }))}
        />
      </Row>
      <Button
        testID="make-invite"
        kind="secondary"
        icon="link"
        label={t('invite.make')}
        busy={invite.isPending}
        onPress={() => invite.mutate({})}
      />
      {showsQr && <QrSheet code={code} onClose={() => setShowsQr(false)} />}
      {invite.data && <InviteSheet url={invite.data.url} onClose={invite.reset} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  qr: { width: 240, height: 240, alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
