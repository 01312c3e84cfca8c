import { WITHDRAWN } from '@ows/core/contract/api/sync';
import type { TrackPoint } from '@ows/core/contract/race';
import { courseKey } from '@ows/core/races/course';
import { FASTEST_PACE_MS_PER_M } from '@ows/core/races/rules';
import { verifyAttempt } from '@ows/core/races/verify';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { formatPace } from '@/data/format';
import { type SavedAttempt } from '@/data/races';
import { useSettings } from '@/data/settings';
import { openSignIn } from '@/components/SignInPrompt';
import { submitResult } from '@/sync/raceUploads';
import { submission } from '@/sync/raceJobs';
import { addressKey, useSyncStatus } from '@/sync/status';
import { useRun } from '../useRuns';
import { OpenChallenges } from './OpenChallenges';
import { Submitted } from './Submitted';

/** Where a finished attempt stands with the leaderboard. One that would be refused says why, and is never sent. */
export function Submission({ attempt, track }: { attempt: SavedAttempt; track: TrackPoint[] }): ReactElement {
  const { t } = useTranslation('races');
  const units = useSettings((settings) => settings.units);
  const signedIn = useSignedIn();
  const { run, saved, status, withdrawn } = useRun(attempt.runId);
  const isQueued = submission.useQueued().some(({ payload }) => payload.id === attempt.id);
  const notKept = useSyncStatus(({ refused }) => refused.get(addressKey('attempts', attempt.id)));
  const verdict = useMemo(() => verifyAttempt({ ...attempt, track }), [attempt, track]);
  const [busy, setBusy] = useState(false);
  const locksRun = saved?.mine === true && !run?.locked;
  const changesPrivateRun =
    saved?.mine === true && saved.visibility === 'private' && (locksRun || !saved.uploaded);

  async function submit(): Promise<void> {
    setBusy(true);
    const agreed =
      !changesPrivateRun ||
      (await confirm({
        title: t('result.privateRun.title'),
        message: t(saved.uploaded ? 'result.privateRun.locks' : 'result.privateRun.uploadsAndLocks'),
        confirmLabel: t('result.privateRun.confirm'),
      }));
    if (agreed) await reportSave(submitResult(attempt));
    setBusy(false);
  }

  if (notKept?.code === WITHDRAWN) {
    return (
      <Notice
        testID="device-only"
        kind="caution"
        message={t('result.deviceOnly', { reason: notKept.message })}
      />
    );
  }
  if (attempt.submitted) return <Submitted attempt={attempt} />;
  if (isQueued && signedIn) return <Notice testID="submission-queued" message={t('result.queued')} />;
  if (isQueued) {
    return (
      <Notice testID="submission-queued" kind="caution" message={t('result.signInToSend')}>
        <Button testID="open-sign-in" kind="secondary" label={t('signIn')} onPress={openSignIn} />
      </Notice>
    );
  }
  if (!verdict.verified) {
    const pace = formatPace(FASTEST_PACE_MS_PER_M, 1, units);
    return (
      <Notice
        testID="unverified"
        kind="caution"
        message={t(`result.unverified.${verdict.reason}`, { pace })}
      />
    );
  }
  if (withdrawn || (!run && status === 'ready')) {
    return <Notice testID="run-gone" message={t(withdrawn ? 'result.runWithdrawn' : 'result.runRemoved')} />;
  }
  if (run && courseKey(run.stops) !== courseKey(attempt.stops)) {
    return <Notice testID="course-changed" kind="caution" message={t('result.courseChanged')} />;
  }
  return (
    <Column gap="sm">
      {attempt.refusal && <Notice testID="submission-refused" kind="caution" message={attempt.refusal} />}
      <OpenChallenges attempt={attempt} />
      <Button
        testID="submit-result"
        kind="secondary"
        icon="trophy"
        label={t(signedIn ? 'result.submit' : 'result.signInToSubmit')}
        busy={busy}
        onPress={signedIn ? () => void submit() : openSignIn}
      />
      <Text variant="caption" color="muted" center>
        {t('result.submitHint')} {locksRun && t('result.locksHint')}
      </Text>
    </Column>
  );
}
