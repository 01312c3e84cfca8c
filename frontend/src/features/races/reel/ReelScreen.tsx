import { useLocalSearchParams } from 'expo-router';
import { useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/components/ui/useReducedMotion';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/Progress';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { Missing } from '../Missing';
import { useScreenAwake } from '@/platform/keepAwake';
import { ReelEncoder } from '@/platform/video/ReelEncoder';
import { VideoPlayer } from '@/platform/video/VideoPlayer';
import { colors } from '@/theme';

import { ResultCard, ShareCardButton } from './ResultCard';
import { keepReel, shareReel } from './sharing';
import type { Recap } from './story';
import { useRecap } from './useRecap';
import { useReel, type Reel, type ReelProblem } from './useReel';

function Frame(props: Omit<ComponentProps<typeof DetailScreen>, 'testID' | 'title'>): ReactElement {
  const { t } = useTranslation('reel');
  return <DetailScreen testID="reel-screen" title={t('title')} {...props} />;
}

function Making({ reel }: { reel: Extract<Reel, { step: 'encoding' }> }): ReactElement {
  const { t } = useTranslation(['reel', 'common']);
  useScreenAwake();
  return (
    <Frame
      footer={<Button testID="cancel-reel" kind="secondary" label={t('common:cancel')} onPress={goBack} />}
    >
      <Column grow gap="lg" style={styles.making}>
        <Text variant="numeral" center style={styles.percent} testID="reel-progress">
          {t('percent', { percent: Math.round(reel.share * 100) })}
        </Text>
        <ProgressBar progress={reel.share} label={t('making')} thickness={8} />
        <Text variant="heading" center>
          {t('making')}
        </Text>
        <Text color="muted" center>
          {t('stays')}
        </Text>
      </Column>
      <ReelEncoder story={reel.story} listener={reel.listener} />
    </Frame>
  );
}

function Watching({ recap, path, uri }: { recap: Recap; path: string; uri: string }): ReactElement {
  const { t } = useTranslation(['reel', 'common']);
  const startsPaused = useReducedMotion();
  const keepLabel = t(Platform.OS === 'web' ? 'download' : 'saveToGallery');
  const footer = (
    <>
      <Button
        testID="save-reel"
        kind="secondary"
        icon="download"
        label={keepLabel}
        onPress={() => keepReel(path)}
      />
      <Button
        testID="share-reel"
        icon="share-social"
        label={t('common:share')}
        onPress={() => shareReel(path, recap)}
      />
    </>
  );
  return (
    <Frame scroll={false} footer={footer}>
      <View style={styles.player} role="group" aria-label={t('player')} testID="reel-player">
        <VideoPlayer
          uri={uri}
          paused={startsPaused}
          onError={() => toast(t('problem.unplayable'), 'caution')}
        />
      </View>
    </Frame>
  );
}

function CardInstead(props: { recap: Recap; problem: ReelProblem; onRetry: () => void }): ReactElement {
  const { recap, problem, onRetry } = props;
  const { t } = useTranslation(['reel', 'common']);
  const card = useRef<View>(null);
  const canRetry = problem !== 'unsupported';
  return (
    <Frame footer={<ShareCardButton recap={recap} card={card} />}>
      <Notice testID="reel-problem" kind={canRetry ? 'fault' : 'info'} message={t(`problem.${problem}`)}>
        {canRetry && (
          <Button
            testID="retry"
            kind="secondary"
            icon="refresh"
            label={t('common:retry')}
            onPress={onRetry}
          />
        )}
      </Notice>
      <ResultCard recap={recap} card={card} />
    </Frame>
  );
}

function RaceReel({ recap }: { recap: Recap }): ReactElement {
  const { reel, retry } = useReel(recap);
  if (reel.step === 'encoding') return <Making reel={reel} />;
  if (reel.step === 'ready') return <Watching recap={recap} path={reel.path} uri={reel.uri} />;
  if (reel.step === 'stopped') return <CardInstead recap={recap} problem={reel.problem} onRetry={retry} />;
  return (
    <Frame>
      <Loading />
    </Frame>
  );
}

export function ReelScreen(): ReactElement {
  const { t } = useTranslation('reel');
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const { data: recap, status, refetch } = useRecap(attemptId);
  if (recap) return <RaceReel recap={recap} />;
  return (
    <Frame>
      {status === 'pending' && <Loading />}
      {status === 'error' && <Failed onRetry={refetch} />}
      {status === 'success' && <Missing title={t('missing.title')} message={t('missing.message')} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  making: { justifyContent: 'center' },
  percent: { fontSize: 96, lineHeight: 104 },
  player: { flex: 1, backgroundColor: colors.card },
});
