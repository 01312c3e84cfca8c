import type { Station } from '@ows/core/contract/station';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignedIn } from '@/api/session';
import { TouchableCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SignInPrompt } from '@/features/account/SignInPrompt';
import { space } from '@/theme';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';
import { showDirections } from '../words';
import { ReportSheet } from './ReportSheet';
import { ShareSpotSheet } from './ShareSpotSheet';

type Task = 'photo' | 'report' | 'share';

interface ActionProps {
  testID: string;
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Action({ icon, label, ...rest }: ActionProps): ReactElement {
  return (
    <TouchableCard style={styles.action} {...rest}>
      <Icon name={icon} size={20} color="emberLight" />
      <Text variant="caption" center maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </TouchableCard>
  );
}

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
      <Row style={styles.row}>
        <Action
          testID="directions"
          icon="navigate"
          label={t('directions')}
          onPress={() => showDirections(station)}
        />
        {station.origin === 'private' ? (
          <>
            <Action
              testID="edit-spot"
              icon="create"
              label={t('common:edit')}
              onPress={() => router.push(`/station/${station.id}/edit`)}
            />
            <Action
              testID="share-spot"
              icon="earth"
              label={t('share.action')}
              onPress={() => setWanted('share')}
            />
          </>
        ) : (
          <>
            <Action
              testID="add-photo"
              icon="camera"
              label={t('photos.add')}
              onPress={() => setWanted('photo')}
            />
            <Action
              testID="report-or-edit"
              icon="create"
              label={t('report.action')}
              onPress={() => setWanted('report')}
            />
          </>
        )}
      </Row>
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

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
