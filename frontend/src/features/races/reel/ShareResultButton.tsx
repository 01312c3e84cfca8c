import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Failed, Loading } from '@/components/ui/States';

import { ResultCard, ShareCardButton } from './ResultCard';
import { useRecap } from './useRecap';

function CardSheet({ attemptId, onClose }: { attemptId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('reel');
  const { data: recap, isPending, refetch } = useRecap(attemptId);
  const card = useRef<View>(null);
  return (
    <Sheet
      testID="card-sheet"
      title={t('card.title')}
      onClose={onClose}
      footer={recap && <ShareCardButton recap={recap} card={card} />}
    >
      {recap ? (
        <ResultCard recap={recap} card={card} />
      ) : isPending ? (
        <Loading />
      ) : (
        <Failed onRetry={refetch} />
      )}
    </Sheet>
  );
}

/** Shows a finished race as a picture, to be shared. */
export function ShareResultButton({ attemptId }: { attemptId: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="share-result"
        kind="secondary"
        icon="share-social"
        label={t('share')}
        onPress={() => setOpen(true)}
      />
      {open && <CardSheet attemptId={attemptId} onClose={() => setOpen(false)} />}
    </>
  );
}
