import { startRest, type Rest } from '../rest/rest';
import type { Unit } from '../weights/units';
import { insertBlocks } from './blockEdits';
import { findRow, isOpen, patchRow, type Block, type Draft, type Row } from './draft';
import { isMidRound, lastLogged } from './order';
import { insertRows, nextRow } from './rowEdits';
import { applyTyping, type Field, type Typing } from './typing';

/** A draft and where the lifter is in it. */
export interface Editor {
  draft: Draft;
  typing: Typing | null;
  /** The row last worked on. The dock goes on from there. */
  cursor: string | null;
  rest: Rest | null;
}

export interface FieldAddress {
  rowId: string;
  field: Field;
  unit: Unit;
}

interface Check {
  rowId: string;
  at: number;
  unit: Unit;
  restSeconds: number;
  /** From a rep key. */
  reps?: number;
}

interface NewRow extends Pick<Row, 'lastTime'> {
  blockId: string;
  rowId: string;
}

export const openEditor = (draft: Draft): Editor => ({ draft, typing: null, cursor: null, rest: null });

/** Takes in what was typed and goes on. A value that cannot stand stays in its field, and nothing else happens. */
export function afterTyping(editor: Editor, next: (settled: Editor) => Editor): Editor {
  const { typing } = editor;
  if (!typing) return next(editor);
  const draft = applyTyping(editor.draft, typing);
  return draft
    ? next({ ...editor, draft, typing: null })
    : { ...editor, typing: { ...typing, refused: true } };
}

/** Correcting a logged set does not send the dock back there. */
export function moveCursor(editor: Editor, rowId: string): Editor {
  const row = findRow(editor.draft, rowId)?.row;
  return row && isOpen(row) ? { ...editor, cursor: rowId } : editor;
}

export const openField = (editor: Editor, address: FieldAddress, refused = false): Editor => ({
  ...moveCursor(editor, address.rowId),
  typing: { ...address, text: null, refused },
});

export function emptyField(row: Row): Field | null {
  if (row.load === null) return 'load';
  return row.reps === null ? 'reps' : null;
}

export function checkRow(editor: Editor, { rowId, at, unit, restSeconds, reps }: Check): Editor {
  const filled = reps === undefined ? editor.draft : patchRow(editor.draft, rowId, { reps });
  const place = findRow(filled, rowId);
  if (!place || !isOpen(place.row)) return editor;
  const field = emptyField(place.row);
  if (field) return openField({ ...editor, draft: filled }, { rowId, field, unit }, true);
  // Once lifted it is no guess, so unchecking it brings back the same numbers.
  const filledBy = place.row.filledBy === 'guess' ? 'plan' : place.row.filledBy;
  const draft = patchRow(filled, rowId, { completedAt: at, filledBy });
  return {
    ...editor,
    draft,
    cursor: rowId,
    rest: isMidRound(draft, place) ? null : startRest(at, restSeconds),
  };
}

export const uncheck = (editor: Editor, rowId: string): Editor => ({
  ...editor,
  draft: patchRow(editor.draft, rowId, { completedAt: null }),
  cursor: rowId,
  rest: null,
});

/** If the cursor's row is gone, the dock goes on from the last set logged. */
export function withDraft(editor: Editor, draft: Draft): Editor {
  const { cursor, typing } = editor;
  return {
    ...editor,
    draft,
    typing: typing && findRow(draft, typing.rowId) ? typing : null,
    cursor: cursor === null || findRow(draft, cursor) ? cursor : (lastLogged(draft)?.row.id ?? null),
  };
}

/** A finished workout has nothing left to do, so what is added to it was done by its end. */
const asAdded = (draft: Draft, row: Row): Row =>
  draft.state === 'live' ? row : { ...row, completedAt: draft.endedAt ?? draft.startedAt };

export function addRow(editor: Editor, { blockId, rowId, lastTime }: NewRow): Editor {
  const block = editor.draft.blocks.find(({ id }) => id === blockId);
  if (!block) return editor;
  const row = asAdded(editor.draft, { ...nextRow(block, rowId), lastTime });
  const draft = insertRows(editor.draft, blockId, block.rows.length, [row]);
  return { ...editor, draft, cursor: (block.rows.find(isOpen) ?? row).id };
}

/** Someone who has begun every exercise is moving on to the new one. Anyone else is planning ahead. */
export function addBlocks(editor: Editor, blocks: Block[]): Editor {
  const { draft } = editor;
  const added = blocks.map((block) => ({ ...block, rows: block.rows.map((row) => asAdded(draft, row)) }));
  const isMovingOn = draft.blocks.every((block) => !block.rows.every(isOpen));
  const cursor = isMovingOn ? (added[0]?.rows[0]?.id ?? editor.cursor) : editor.cursor;
  return { ...editor, draft: insertBlocks(draft, draft.blocks.length, added), cursor };
}
