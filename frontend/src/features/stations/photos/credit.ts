import { t } from 'i18next';
import { formatDay } from '@/data/format';
import type { Slide } from './useSlides';

/** Who took a photo and when, or how far its upload has come. */
export function creditOf(slide: Slide): string {
  if (slide.kind === 'preview') return t('stations:photos.preview');
  if (slide.kind === 'photo') {
    return t('stations:photos.credit', {
      name: slide.photo.authorName,
      day: formatDay(slide.photo.createdAt),
    });
  }
  if (slide.progress === null) return t(slide.problem ? 'stations:photos.failed' : 'stations:photos.waiting');
  return t('stations:photos.sending', { percent: Math.round(slide.progress * 100) });
}
