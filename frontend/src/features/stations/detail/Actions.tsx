import type { Station } from '@ows/core/contract/station';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/api/session';
import { Sheet } from '@/components/ui/Sheet';
import { SignInPrompt } from '@/components/SignInPrompt';
import { ActionTile, ActionTiles } from '../ActionTiles';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';
import { showDirections } from '../words';
import { ReportSheet } from './ReportSheet';
import { ShareSpotSheet } from './ShareSpotSheet';

type Task = 'photo' | 'report' | 'share';

export function Actions({
  station,
  reportedByMe,
}: {
  station: Station;
  reportedByMe: boolean;
}): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const signedIn = useSignedIn();
  const focused = useIsFocused();
  const [wanted, setWanted] = useState<Task | null>(null);
  // The task outlasts a trip to sign-in, so the athlete comes back to the sheet that they asked for.
  const task = focused ? wanted : null;
  const sheet = { station, onClose: () => setWanted(null) };

  return (
    <>
      <ActionTiles>
        <ActionTile
          testID="directions"
          icon="navigate"
          label={t('directions')}
          onPress={() => showDirections(station)}
        />
        {station.origin === 'private' ? (
          <>
            <ActionTile
              testID="edit-spot"
              icon="create"
              label={t('common:edit')}
              onPress={() => router.push(`/station/${station.id}/edit`)}
            />
            <ActionTile
              testID="share-spot"
              icon="earth"
              label={t('share.action')}
              onPress={() => setWanted('share')}
            />
          </>
        ) : (
          <>
            <ActionTile
              testID="add-photo"
              icon="camera"
              label={t('photos.add')}
              onPress={() => setWanted('photo')}
            />
            <ActionTile
              testID="report-or-edit"
              icon="create"
              label={t('report.action')}
              onPress={() => setWanted('report')}
            />
          </>
        )}
      </ActionTiles>
      {task && !signedIn && (
        <Sheet testID="sign-in-sheet" title={t(`signIn.${task}.title`)} onClose={sheet.onClose}>
          <SignInPrompt message={t(`signIn.${task}.message`)} />
        </Sheet>
      )}
      {signedIn && task === 'photo' && <AddPhotoSheet {...sheet} />}
      {signedIn && task === 'report' && <ReportSheet {...sheet} reportedByMe={reportedByMe} />}
      {signedIn && task === 'share' && <ShareSpotSheet {...sheet} />}
    </>
  );
}
