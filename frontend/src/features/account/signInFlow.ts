import type { Session } from '@ows/core/contract/api/accounts';
import { router } from 'expo-router';
import { t } from 'i18next';
import { endSession } from '@/api/revocation';
import { beginSession, useSession } from '@/api/session';
import { confirm } from '@/components/ui/confirm';
import { goBack } from '@/components/ui/Screen';
import { reportSave, toast } from '@/components/ui/toast';
import { updateSettings } from '@/data/settings';
import { partsOf, readOffer } from '@/sync/choice';

/** Starts the session and leaves the form: through the upload offer when there is something to offer. */
async function finishSignIn(session: Session): Promise<void> {
  const saved = await reportSave(beginSession(session));
  // A reset link can be the first thing that a device opens, and its holder knows the app.
  await updateSettings({ onboarded: true }).catch(() => undefined);
  const hasOffer = await readOffer().then(
    (offer) => partsOf(offer).length > 0,
    () => false,
  );
  if (hasOffer) return router.replace('/account/upload');
  if (saved) toast(t('account:signIn.done', { name: session.profile.displayName }), 'good');
  goBack();
}

function confirmSignOut(): Promise<boolean> {
  const hasEmail = Boolean(useSession.getState().profile?.email);
  return confirm({
    title: t('account:signOut.title'),
    message: t(hasEmail ? 'account:signOut.message' : 'account:signOut.noEmail'),
    confirmLabel: t('account:signOut.action'),
    destructive: !hasEmail,
  });
}

/** A new session replaces this device's, which is the only way into an account without an email. */
export async function signInBy(openSession: () => Promise<Session>): Promise<void> {
  const { profile } = useSession.getState();
  if (!profile || profile.email || (await confirmSignOut())) await finishSignIn(await openSession());
}

export async function askToSignOut(): Promise<void> {
  if (await confirmSignOut()) await reportSave(endSession());
}
