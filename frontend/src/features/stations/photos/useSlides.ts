import { listPhotos } from '@ows/core/contract/api/photos';
import type { Station, StationPhoto } from '@ows/core/contract/station';
import type { StationPack } from '@ows/core/stations/pack';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { api } from '@/api/client';
import { type OutboxItem, useOutboxActivity } from '@/api/outboxStore';
import { useSession } from '@/api/session';
import { useRecord } from '@/data/useRecords';
import { isPublic } from '../standing';
import { albums, changeAlbum } from './albums';
import { photoUploads } from './uploadJob';

export type Slide =
  | { kind: 'photo'; id: string; photo: StationPhoto }
  /** Still in the outbox. `progress` is null while it waits, and `problem` is why its last try failed. */
  | { kind: 'upload'; id: string; progress: number | null; item: OutboxItem; problem?: string }
  /** The pack's small copy, for a station whose photos this device has never seen. */
  | { kind: 'preview'; id: string; uri: string };

function previewOf(pack: StationPack | null, row: number): Slide[] {
  const jpeg = row >= 0 ? pack?.thumbnailAt(row) : null;
  if (!jpeg) return [];
  const binary = Array.from(jpeg, (byte) => String.fromCharCode(byte)).join('');
  return [{ kind: 'preview', id: 'preview', uri: `data:image/jpeg;base64,${btoa(binary)}` }];
}

interface Slides {
  slides: Slide[];
  loadMore: () => void;
  /** How many photos a guest would see after signing in. */
  behindSignIn: number;
}

/** A station's pictures, newest first. They come from the device, which the server's list keeps up to date. */
export function useSlides(station: Station, pack: StationPack | null): Slides {
  const { id } = station;
  const userId = useSession(({ profile }) => profile?.userId);
  const focused = useIsFocused();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [listPhotos.path, id, userId],
    queryFn: ({ pageParam }) => api(listPhotos, { params: { id }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    enabled: userId !== undefined && focused && isPublic(station),
    // An old list must not come back over the album.
    gcTime: 0,
  });
  useEffect(() => {
    if (data) changeAlbum(id, () => data.pages.flatMap(({ items }) => items)).catch(() => undefined);
  }, [id, data]);

  const album = useRecord(albums, id).record;
  const photos = userId && album ? album.photos : [];
  const setbacks = useOutboxActivity((activity) => activity.setbacks);
  const row = useMemo(
    () => (pack && isPublic(station) ? pack.rowOf(station.id, station) : -1),
    [station, pack],
  );
  const preview = useMemo(() => previewOf(pack, row), [pack, row]);
  const slides = [
    ...photoUploads
      .useQueued()
      .filter(
        ({ payload }) => payload.stationId === id && !photos.some((photo) => photo.id === payload.photoId),
      )
      .map((item): Slide => ({
        kind: 'upload',
        id: item.payload.photoId,
        progress: item.progress,
        item,
        problem: setbacks[item.id]?.message,
      })),
    ...photos.map((photo): Slide => ({ kind: 'photo', id: photo.id, photo })),
  ];
  return {
    slides: slides.length > 0 || data ? slides : preview,
    behindSignIn: pack && row >= 0 && !userId ? pack.photoCountAt(row) : 0,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}
