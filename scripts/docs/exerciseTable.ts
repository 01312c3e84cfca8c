import { exerciseOf, factsOf, keyOf, type Movement, MOVEMENTS } from '@ows/core/exercises/catalogue';
import { GROUPS } from '@ows/core/exercises/facts';
import { isCameraMovement, type LibraryKey } from '@ows/core/exercises/ids';
import { LADDER_IDS, rungOf, rungsOf } from '@ows/core/exercises/ladders';
import path from 'node:path';
import strings from '../../frontend/src/locales/en/exercises.json';
import { ROOT } from '../support/project';

export const EXERCISES_PAGE = path.join(ROOT, 'docs/exercises.md');
const TABLE = /(?<=<!-- npx tsx scripts\/docs\/exercises.ts -->\n\n)[^]*?(?=\n<!-- end -->)/;

function cell(movement: Movement): string {
  const key = keyOf(movement) as LibraryKey;
  return (isCameraMovement(movement) ? `**${key}**` : key) + (factsOf(movement).requires ? '†' : '');
}

/** The page with its table written afresh from the catalogue. */
export function withExerciseTable(page: string): string {
  const ladders = LADDER_IDS.map(
    (ladder) => `| ${strings.ladder[ladder]} | ${rungsOf(ladder).map(cell).join(', ')} |`,
  );
  const others = GROUPS.flatMap((group) => {
    const loose = MOVEMENTS.filter(
      (movement) => !rungOf(movement) && exerciseOf(movement.exerciseId).group === group,
    );
    return loose.length > 0 ? [`| ${strings.group[group]} | ${loose.map(cell).join(', ')} |`] : [];
  });
  const legend = `There are ${MOVEMENTS.length} movements. The camera counts those in **bold**, and † has prerequisites.`;
  const lines = [
    legend,
    '',
    '| Ladder | Rungs, easiest first |',
    '| --- | --- |',
    ...ladders,
    '',
    '| Group | On no ladder |',
    '| --- | --- |',
    ...others,
    '',
  ];
  if (!TABLE.test(page)) throw new Error('The page has lost the comments around its table');
  return page.replace(TABLE, lines.join('\n'));
}
