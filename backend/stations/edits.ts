import {
  confirmEdit,
  MAX_OPEN_EDITS,
  proposeEdit,
  rejectEdit,
  REJECTIONS_TO_CLOSE,
  withdrawEdit,
} from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import type { StationChanges } from '@ows/core/contract/stationChanges';
import { changesBetween, isEmptyPatch, keepParts, partsOf, unmetParts } from '@ows/core/stations/changes';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import type { Call, Handler } from '../http/handler';
import { conflict, forbidden, idTaken, notFound } from '../http/refusal';
import { noteInHistory, patchStation, refuseRemoved } from './changes';
import { type Contribution, spendAllowance } from './contributors';
import { type EditRow, openEditsOf } from './detail';
import { handleAtStation } from './handleAtStation';
import { refuseBadMove } from './placement';
import { editRejections, stationEdits } from './tables';

export const NEEDS_SECOND_ATHLETE = 'Another athlete has to confirm this.';

const NO_LONGER_OPEN = {
  applied: 'This edit has already been confirmed.',
  superseded: 'A newer edit has replaced this one.',
  withdrawn: 'This edit has been withdrawn.',
  rejected: 'Other athletes have said that this edit is not right.',
};

async function findEdit({ db, params }: Call<typeof confirmEdit>): Promise<EditRow> {
  const thisEdit = and(eq(stationEdits.id, params.editId), eq(stationEdits.stationId, params.id));
  const [edit] = await db.select().from(stationEdits).where(thisEdit);
  if (!edit) throw notFound('edit');
  return edit;
}

async function updateEdit(db: Db, { id }: EditRow, fields: Partial<EditRow>): Promise<void> {
  await db.update(stationEdits).set(fields).where(eq(stationEdits.id, id));
}

/** Cuts each open edit down to what is left of it, and closes those with nothing left. */
async function trimOpenEdits(
  db: Db,
  stationId: string,
  leftOf: (edit: EditRow) => StationChanges,
): Promise<void> {
  for (const edit of await db.select().from(stationEdits).where(openEditsOf(stationId))) {
    const changes = leftOf(edit);
    await updateEdit(db, edit, isEmptyPatch(changes) ? { state: 'superseded' } : { changes });
  }
}

async function applyEdit(call: Contribution, station: Station, edit: EditRow): Promise<void> {
  await updateEdit(call.db, edit, { state: 'applied' });
  const cause = { kind: 'edited', by: [edit.proposedBy, call.userId], subjectId: edit.id } as const;
  const edited = await patchStation(call, station, { ...edit.changes, dataDate: call.now }, cause);
  await trimOpenEdits(call.db, station.id, ({ changes }) => unmetParts(edited, changes));
}

async function propose(call: Call<typeof proposeEdit>, station: Station): Promise<void> {
  const { db, userId, now } = call;
  const { id, changes: given, ...wholeFields } = call.body;
  const [repeat] = await db.select().from(stationEdits).where(eq(stationEdits.id, id));
  if (repeat && (repeat.proposedBy !== userId || repeat.stationId !== station.id)) throw idTaken();
  if (repeat) return;
  refuseRemoved(station);

  const wanted = { ...changesBetween(station, { ...station, ...wholeFields }), ...given };
  const changes = unmetParts(station, wanted);

  // An author's second word on the same thing corrects the first. The rest of their earlier edits stands.
  const restated = partsOf(wanted);
  await trimOpenEdits(db, station.id, (earlier) =>
    keepParts(earlier.changes, (part) => earlier.proposedBy !== userId || !restated.has(part)),
  );
  if (isEmptyPatch(changes)) return;
  await refuseBadMove(db, station, changes.position);
  await spendAllowance(call, 'edits');

  const appliesAtOnce = station.status === 'pending' && station.createdBy === userId;
  if (!appliesAtOnce && (await db.$count(stationEdits, openEditsOf(station.id))) >= MAX_OPEN_EDITS) {
    throw conflict(`${MAX_OPEN_EDITS} edits to this station are waiting. Answer one of them first.`);
  }
  const edit: EditRow = {
    id,
    stationId: station.id,
    proposedBy: userId,
    changes,
    state: 'open',
    createdAt: now,
  };
  await db.insert(stationEdits).values(edit);
  if (appliesAtOnce) await applyEdit(call, station, edit);
}

export const editHandlers: readonly Handler[] = [
  handleAtStation(proposeEdit, propose),

  handleAtStation(confirmEdit, async (call, station) => {
    refuseRemoved(station);
    const edit = await findEdit(call);
    if (edit.state === 'applied') return;
    if (edit.state !== 'open') throw conflict(NO_LONGER_OPEN[edit.state]);
    if (edit.proposedBy === call.userId) throw forbidden(NEEDS_SECOND_ATHLETE);
    // The station, or its neighbours, may have moved since the edit was proposed.
    await refuseBadMove(call.db, station, edit.changes.position);
    await spendAllowance(call, 'answers');
    await applyEdit(call, station, edit);
  }),

  handleAtStation(rejectEdit, async (call, station) => {
    const { db, userId, now } = call;
    const edit = await findEdit(call);
    if (edit.state === 'applied') throw conflict(NO_LONGER_OPEN.applied);
    if (edit.proposedBy === userId) throw forbidden('Withdraw your own edit instead.');
    const earlier = await db.select().from(editRejections).where(eq(editRejections.editId, edit.id));
    const by = [...earlier.map((answer) => answer.userId), userId];
    if (edit.state !== 'open' || new Set(by).size < by.length) return;
    await spendAllowance(call, 'answers');
    await db.insert(editRejections).values({ editId: edit.id, userId, createdAt: now });
    if (by.length < REJECTIONS_TO_CLOSE) return;
    await updateEdit(db, edit, { state: 'rejected' });
    await noteInHistory(call, station.id, { kind: 'editRejected', by, subjectId: edit.id });
  }),

  handleAtStation(withdrawEdit, async (call) => {
    const edit = await findEdit(call);
    if (edit.proposedBy !== call.userId) throw forbidden('Only its author can withdraw an edit.');
    if (edit.state === 'applied') throw conflict(NO_LONGER_OPEN.applied);
    await updateEdit(call.db, edit, { state: 'withdrawn' });
  }),
];
