import { findRow, isOpen, rowNumber, type Block, type Row } from '@rackmates/core/live/draft';
import type { Editor } from '@rackmates/core/live/editor';
import { applyTyping, type Typing } from '@rackmates/core/live/typing';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectEditorSpot } from '../../../store/live/selectors';
import { useEditorSelector } from './editorContext';

export type RowStatus = 'waiting' | 'current' | 'done' | 'record';

export interface RowView {
  row: Row;
  number: number;
  status: RowStatus;
  /** Null unless this row has keypad focus. */
  typing: Typing | null;
}

export interface BlockOutline extends Omit<Block, 'rows'> {
  rowIds: string[];
}

export const selectEditorDraft = (editor: Editor | null) => editor?.draft;

export const selectEditorTyping = (editor: Editor | null) => editor?.typing ?? null;

/** Applies uncommitted keypad input, so later rows and the plate display update on each key press. */
const selectPreviewDraft = weakMapMemoize(({ draft, typing }: Editor) => applyTyping(draft, typing) ?? draft);

export const selectTypingTarget = weakMapMemoize(
  (editor: Editor | null) => editor?.typing && findRow(selectPreviewDraft(editor), editor.typing.rowId),
);

function selectRowStatus(editor: Editor, row: Row): RowStatus {
  if (!isOpen(row)) return row.isPr ? 'record' : 'done';
  return row.id === selectEditorSpot(editor)?.row?.id ? 'current' : 'waiting';
}

export function selectRowView(editor: Editor | null, rowId: string): RowView | null {
  const location = editor && findRow(selectPreviewDraft(editor), rowId);
  if (!editor || !location) return null;
  const { block, row } = location;
  return {
    row,
    number: rowNumber(block.rows, block.rows.indexOf(row)),
    status: selectRowStatus(editor, row),
    typing: editor.typing?.rowId === rowId ? editor.typing : null,
  };
}

const selectOutline = weakMapMemoize((editor: Editor | null) => {
  const blocks =
    editor?.draft.blocks.map(({ rows, ...block }) => ({ ...block, rowIds: rows.map((row) => row.id) })) ?? [];
  return { blocks, signature: JSON.stringify(blocks) };
});

/** The blocks and their row ids. The reference is stable while row values change. */
export const useOutline = (): BlockOutline[] =>
  useEditorSelector(selectOutline, (a, b) => a.signature === b.signature).blocks;
