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
const getPreviewDraft = ({ draft, typing }: Editor) => applyTyping(draft, typing) ?? draft;

export const selectTypingTarget = weakMapMemoize(
  (editor: Editor | null) => editor?.typing && findRow(getPreviewDraft(editor), editor.typing.rowId),
);

function getRowStatus(row: Row, currentRowId: string | undefined): RowStatus {
  if (isOpen(row)) return row.id === currentRowId ? 'current' : 'waiting';
  return row.isPr ? 'record' : 'done';
}

export const selectRowViews = weakMapMemoize((editor: Editor | null) => {
  const typing = selectEditorTyping(editor);
  const currentRowId = selectEditorSpot(editor)?.row?.id;
  const views = new Map<string, RowView>();
  for (const { rows } of editor ? getPreviewDraft(editor).blocks : []) {
    rows.forEach((row, index) => {
      views.set(row.id, {
        row,
        number: rowNumber(rows, index),
        status: getRowStatus(row, currentRowId),
        typing: typing?.rowId === row.id ? typing : null,
      });
    });
  }
  return views;
});

const selectOutline = weakMapMemoize((editor: Editor | null) => {
  const blocks =
    editor?.draft.blocks.map(({ rows, ...block }) => ({ ...block, rowIds: rows.map((row) => row.id) })) ?? [];
  return { blocks, signature: JSON.stringify(blocks) };
});

/** The blocks and their row ids. The reference is stable while row values change. */
export const useOutline = (): BlockOutline[] =>
  useEditorSelector(selectOutline, (a, b) => a.signature === b.signature).blocks;
