import type { LatLon } from '@ows/core/stations/geo';
import { oneStopATrail } from '@ows/core/stations/nameSearch';
import type { NearbyStation } from '@ows/core/stations/nearest';
import type { StationIndex } from '@ows/core/stations/sources';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

const STATIONS_FOUND = 40;
/** Half a frame, which leaves the other half to the keyboard and the screen. */
const TURN_MS = 8;
/** Until then the last letter's results stay, so that the list does not flicker. */
const SHOWN_UNFINISHED_AFTER_MS = 150;

interface StationSearch {
  readonly found: readonly NearbyStation[];
  readonly searching: boolean;
}

const NONE: StationSearch = { found: [], searching: false };

/** Searches the names in short turns, so that typing never waits for a continent's worth of them. */
export function useStationSearch(
  named: StationIndex['named'],
  typed: string,
  { lat, lon }: LatLon,
): StationSearch {
  const query = typed.trim();
  const [shown, setShown] = useState({ query: '', best: NONE.found, done: true });

  useEffect(() => {
    const steps = query ? named(query, { lat, lon }, STATIONS_FOUND) : [NONE.found].values();
    const startedMs = performance.now();
    let best = NONE.found;
    let timer = setTimeout(function turn() {
      const untilMs = performance.now() + TURN_MS;
      let done: boolean | undefined;
      do {
        const step = steps.next();
        best = step.value ?? best;
        done = step.done;
      } while (!done && performance.now() < untilMs);
      const now = { query, best, done: done === true };
      if (done || performance.now() - startedMs > SHOWN_UNFINISHED_AFTER_MS)
        setShown((before) => (shallow(before, now) ? before : now));
      if (!done) timer = setTimeout(turn);
    });
    return () => clearTimeout(timer);
  }, [named, query, lat, lon]);

  return query ? { found: oneStopATrail(shown.best), searching: shown.query !== query || !shown.done } : NONE;
}
