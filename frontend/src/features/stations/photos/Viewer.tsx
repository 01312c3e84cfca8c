import { deletePhoto, listPhotos, reportPhoto } from '@ows/core/contract/api/photos';
import type { StationPhoto } from '@ows/core/contract/station';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '@/api/client';
import { messageOf } from '@/api/failure';
import { refresh } from '@/api/queries';
import { useSession } from '@/api/session';
import { IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { colors, space, TOUCH_TARGET } from '@/theme';
import { changeAlbum } from './albums';
import { Carousel } from './Carousel';
import { creditOf } from './credit';
import type { Slide } from './useSlides';

interface Props {
  slides: readonly Slide[];
  index: number;
  onIndex: (index: number) => void;
  onClose: () => void;
}

export function Viewer({ slides, index, onIndex, onClose }: Props): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const userId = useSession(({ profile }) => profile?.userId);
  const slide = slides[index];
  const photo = slide?.kind === 'photo' ? slide.photo : null;
  const action = photo?.userId === userId ? 'delete' : 'report';

  // A browser would hide a toast behind this modal, so a failure is shown inside it.
  const removal = useMutation({
    async mutationFn({ id, stationId }: StationPhoto) {
      await api(action === 'delete' ? deletePhoto : reportPhoto, { params: { id } });
      onClose();
      toast(t(`photos.${action}.done`), 'good');
      await changeAlbum(stationId, (photos) => photos.filter((other) => other.id !== id));
      await refresh(listPhotos);
    },
  });

  async function askToRemove(): Promise<void> {
    const question = {
      title: t(`photos.${action}.title`),
      message: t(`photos.${action}.message`),
      confirmLabel: t(`photos.${action}.label`),
      destructive: true,
    };
    if (photo && (await confirm(question))) removal.mutate(photo);
  }

  return (
    <Overlay label={t('photos.title')} onClose={onClose}>
      <View testID="photo-viewer" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <IconButton testID="viewer-close" icon="close" label={t('common:close')} onPress={onClose} />
          <Text variant="heading" center testID="viewer-count" style={styles.grow}>
            {t('photos.position', { number: index + 1, count: slides.length })}
          </Text>
          <View style={styles.slot}>
            {photo && userId && (
              <IconButton
                testID={`photo-${action}`}
                icon={action === 'delete' ? 'trash' : 'flag'}
                label={t(`photos.${action}.label`)}
                disabled={removal.isPending}
                onPress={() => void askToRemove()}
              />
            )}
          </View>
        </Row>
        <View style={styles.grow}>
          <Carousel testID="viewer-carousel" slides={slides} index={index} onIndex={onIndex} fit="contain" />
        </View>
        <Column style={styles.foot}>
          {removal.error && <Notice kind="fault" message={messageOf(removal.error)} />}
          <Row>
            <IconButton
              solid
              testID="viewer-previous"
              icon="chevron-back"
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => onIndex(index - 1)}
            />
            <Text variant="small" color="textSoft" center testID="viewer-credit" style={styles.grow}>
              {slide && creditOf(slide)}
            </Text>
            <IconButton
              solid
              testID="viewer-next"
              icon="chevron-forward"
              label={t('photos.next')}
              disabled={index >= slides.length - 1}
              onPress={() => onIndex(index + 1)}
            />
          </Row>
        </Column>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { padding: space.xs },
  slot: { width: TOUCH_TARGET },
  grow: { flex: 1 },
  foot: { padding: space.lg },
});
