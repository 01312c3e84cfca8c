import type { Station } from '@ows/core/contract/station';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { pickPhoto, type PhotoSource } from '@/platform/photos';
import { queuePhoto } from './uploadJob';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'images' },
] as const;

export function AddPhotoSheet({ station, onClose }: { station: Station; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const [busy, setBusy] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function add(source: PhotoSource): Promise<void> {
    setProblem(null);
    setBusy(source);
    const picked = await pickPhoto(source);
    if (picked.outcome === 'picked')
      await queuePhoto(station, picked.uri).then(onClose, () => setProblem(t('common:saveFailed')));
    else if (picked.outcome !== 'cancelled') setProblem(t(`photos.${picked.outcome}`));
    setBusy(null);
  }

  return (
    <Sheet testID="add-photo-sheet" title={t('photos.add')} onClose={onClose}>
      <Text color="textSoft">{t('photos.terms')}</Text>
      {problem && <Notice testID="photo-problem" kind="fault" message={problem} />}
      <Column gap="sm">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            testID={`photo-from-${source}`}
            kind="secondary"
            icon={icon}
            label={t(`photos.from.${source}`)}
            busy={busy === source}
            disabled={busy !== null}
            onPress={() => void add(source)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
