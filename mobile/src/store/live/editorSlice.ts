import * as blocks from '@rackmates/core/live/blockEdits';
import { findRow, patchRow } from '@rackmates/core/live/draft';
import type { Block, Draft, Effort, Row } from '@rackmates/core/live/draft';
import * as editing from '@rackmates/core/live/editor';
import type { Editor } from '@rackmates/core/live/editor';
import { mergeSets, type SyncedSets } from '@rackmates/core/live/merging';
import * as rows from '@rackmates/core/live/rowEdits';
import { applyTyping, erase, nudge, pressKey, retype, type Typing } from '@rackmates/core/live/typing';
import type { RecordEntry } from '@rackmates/core/records/record';
import { adjustRest, startRest } from '@rackmates/core/rest/rest';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

type InRow<Rest> = { rowId: string } & Rest;
type InBlock<Rest> = { blockId: string } & Rest;

/** The rules are pure, so they get the plain state and none of Immer's slower proxies. */
const on =
  <Payload>(edit: (editor: Editor, payload: Payload) => Editor) =>
  (state: Editor | null, action: PayloadAction<Payload>) => {
    const editor = state && original(state);
    return editor ? edit(editor, action.payload) : state;
  };

const onSettled = <Payload>(edit: (editor: Editor, payload: Payload) => Editor) =>
  on<Payload>((editor, payload) => editing.afterTyping(editor, (settled) => edit(settled, payload)));

const onDraft = <Payload>(edit: (draft: Draft, payload: Payload) => Draft) =>
  onSettled<Payload>((editor, payload) => editing.withDraft(editor, edit(editor.draft, payload)));

const onTyping = <Payload>(edit: (typing: Typing, payload: Payload, row: Row) => Typing) =>
  on<Payload>((editor, payload) => {
    const { draft, typing } = editor;
    const row = typing && findRow(draft, typing.rowId)?.row;
    return row ? { ...editor, typing: edit(typing, payload, row) } : editor;
  });

/** Runs the live workout in the store, and a past workout's edit in that screen's own state. */
export const { reducer: editorReducer, actions: edits } = createSlice({
  name: 'editor',
  initialState: null as Editor | null,
  reducers: {
    opened: (_state, action: PayloadAction<Draft>) => editing.openEditor(action.payload),
    closed: () => null,
    workoutEndedElsewhere: (state, action: PayloadAction<string>) =>
      state?.draft.id === action.payload ? null : state,
    syncedSetsReceived: on((editor, synced: SyncedSets) =>
      editing.withDraft(editor, mergeSets(editor.draft, synced)),
    ),
    described: on((editor, text: Pick<Draft, 'name' | 'note'>) => ({
      ...editor,
      draft: { ...editor.draft, ...text },
    })),

    fieldOpened: onSettled<editing.FieldAddress>(editing.openField),
    /** Drops whatever was typed, and says so if the field is empty. */
    fieldReopened: on((editor, address: editing.FieldAddress) => editing.openField(editor, address, true)),
    keyPressed: onTyping(pressKey),
    textTyped: onTyping(retype),
    erased: onTyping<void>(erase),
    nudged: onTyping((typing, direction: -1 | 1, row) => nudge(typing, row, direction)),
    typingDone: onSettled<void>((editor) => editor),
    keypadDismissed: on<void>((editor) => ({
      ...editor,
      draft: applyTyping(editor.draft, editor.typing) ?? editor.draft,
      typing: null,
    })),

    rowChosen: onSettled((editor, rowId: string) => ({ ...editor, cursor: rowId })),
    rowFilled: onSettled((editor, { rowId, ...effort }: InRow<Partial<Effort>>) =>
      editing.moveCursor({ ...editor, draft: rows.fillRow(editor.draft, rowId, effort) }, rowId),
    ),
    rowGuessed: on((editor, { rowId, ...guess }: InRow<Effort>) => ({
      ...editor,
      draft: rows.guessRow(editor.draft, rowId, guess),
    })),
    rowChecked: onSettled(editing.checkRow),
    rowUnchecked: onSettled(editing.uncheck),
    rowTagged: onDraft((draft, { rowId, ...tags }: InRow<Partial<Pick<Row, 'label' | 'rpe'>>>) =>
      patchRow(draft, rowId, tags),
    ),
    rowAdded: onSettled(editing.addRow),
    rowRemoved: onDraft(rows.removeRow),
    rowRestored: onDraft((draft, { blockId, index, row }: InBlock<{ index: number; row: Row }>) =>
      rows.insertRows(draft, blockId, index, [row]),
    ),
    warmUpsAdded: onDraft((draft, { blockId, warmUps }: InBlock<{ warmUps: (Effort & { id: string })[] }>) =>
      rows.addWarmUps(draft, blockId, warmUps),
    ),
    recordsSet: on((editor, entries: RecordEntry[]) => ({
      ...editor,
      draft: rows.flagRecords(editor.draft, entries),
    })),

    blocksAdded: onSettled(editing.addBlocks),
    blockRemoved: onDraft(blocks.removeBlock),
    blockRestored: onDraft(blocks.restoreBlock),
    blockReplaced: onDraft((draft, { blockId, block }: InBlock<{ block: Block }>) =>
      blocks.replaceBlock(draft, blockId, block),
    ),
    blockMoved: onDraft((draft, { blockId, by }: InBlock<{ by: -1 | 1 }>) =>
      blocks.moveBlock(draft, blockId, by),
    ),
    supersetJoined: onDraft(blocks.joinBlocks),
    supersetSplit: onDraft(blocks.splitSuperset),

    restStarted: on((editor, { at, seconds }: { at: number; seconds: number }) => ({
      ...editor,
      rest: startRest(at, seconds),
    })),
    restAdjusted: on((editor, { at, direction }: { at: number; direction: -1 | 1 }) => ({
      ...editor,
      rest: editor.rest && adjustRest(editor.rest, direction, at),
    })),
    restSkipped: on<void>((editor) => ({ ...editor, rest: null })),
  },
});

export type Edit = ReturnType<(typeof edits)[keyof typeof edits]>;
