import { listPhotos } from '@ows/core/contract/api/photos';
import type { Station, StationPhoto } from '@ows/core/contract/station';
import type { StationPack } from '@ows/core/stations/pack';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { api } from '@/api/client';
import { useSession } from '@/api/session';
import { useRecord } from '@/data/useRecords';
import { isPublic } from '../standing';
import { albums, changeAlbum } from './albums';
import { photoUploads } from './uploadJob';

export type Slide =
  | { kind: 'photo'; id: string; photo: StationPhoto }
  /** Still in the outbox. `progress` is null while it waits. */
  | { kind: 'upload'; id: string; progress: number | null }
  /** The pack's small copy, for a station whose photos this device has never seen. */
  | { kind: 'preview'; id: string; uri: string };

function previewOf(station: Station, pack: StationPack | null): Slide[] {
  const row = pack && isPublic(station) ? pack.rowOf(station.id, station) : -1;
  const jpeg = row >= 0 ? pack?.thumbnailAt(row) : null;
  if (!jpeg) return [];
  const binary = Array.from(jpeg, (byte) => String.fromCharCode(byte)).join('');
  return [{ kind: 'preview', id: 'preview', uri: `data:image/jpeg;base64,${btoa(binary)}` }];
}

/** A station's pictures, newest first. They come from the device, which the server's list keeps up to date. */
export function useSlides(
  station: Station,
  pack: StationPack | null,
): { slides: Slide[]; loadMore: () => void } {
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

  const photos = useRecord(albums, id).record?.photos ?? [];
  const preview = useMemo(() => previewOf(station, pack), [station, pack]);
  const slides = [
    ...photoUploads
      .useQueued()
      .filter(
        ({ payload }) => payload.stationId === id && !photos.some((photo) => photo.id === payload.photoId),
      )
      .map(({ payload, progress }): Slide => ({ kind: 'upload', id: payload.photoId, progress })),
    ...photos.map((photo): Slide => ({ kind: 'photo', id: photo.id, photo })),
  ];
  return {
    slides: slides.length > 0 || data ? slides : preview,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}
