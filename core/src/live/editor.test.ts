import { expect, test } from 'vitest';
import { aBlock, aDraft, START } from '../../test/liveBuilders';
import { joinBlocks } from './blockEdits';
import { addBlocks, addRow, checkRow, openEditor, uncheck, withDraft } from './editor';
import { currentSpot } from './order';
import { removeRow } from './rowEdits';

const editorOf = (...blocks) => openEditor(aDraft(...blocks));
const check = (editor, rowId) => checkRow(editor, { rowId, at: START, unit: 'kg', restSeconds: 90 });

function dockAt({ draft, cursor }) {
  const { block, row } = currentSpot(draft, cursor);
  return row?.id ?? `one more ${block.id}`;
}

function followDock(editor) {
  const steps = [];
  for (let at = dockAt(editor); !at.startsWith('one more'); at = dockAt(editor)) {
    editor = check(editor, at);
    steps.push(editor.rest ? `${at} rest` : at);
  }
  return [...steps, dockAt(editor)];
}

test('the dock moves through the sets, across exercises, and then offers one more', () => {
  const editor = editorOf(aBlock('a', [60, 60]), aBlock('b', [60]));
  expect(followDock(editor)).toEqual(['a1 rest', 'a2 rest', 'b1 rest', 'one more b']);
});

test('in a superset the dock alternates after the warm-ups, and rests after the round', () => {
  const draft = aDraft(aBlock('a', [60, 60]), aBlock('b', [{ label: 'warmup' }, 60, 60]));
  const steps = followDock(openEditor(joinBlocks(draft, ['a', 'b'])));
  expect(steps).toEqual(['b1 rest', 'a1', 'b2 rest', 'a2', 'b3 rest', 'one more a']);
});

test('an exercise that was skipped comes round at the end', () => {
  const editor = check(editorOf(aBlock('a', [60]), aBlock('b', [60, 60])), 'b1');
  expect(followDock(editor)).toEqual(['b2 rest', 'a1 rest', 'one more a']);
});

test('unchecking a set ends the rest and brings the dock back to it', () => {
  const editor = uncheck(check(editorOf(aBlock('a', [60, 60])), 'a1'), 'a1');
  expect([dockAt(editor), editor.rest]).toEqual(['a1', null]);
});

test('checking a row with no weight opens that field and logs nothing', () => {
  const editor = check(editorOf(aBlock('a', [{ load: null }])), 'a1');
  expect(editor.typing).toMatchObject({ rowId: 'a1', field: 'load', refused: true });
  expect([dockAt(editor), editor.rest]).toEqual(['a1', null]);
});

test('adding a set to an exercise that is done brings the dock back to it', () => {
  const editor = check(editorOf(aBlock('a', [60]), aBlock('b', [60])), 'a1');
  expect(dockAt(addRow(editor, { blockId: 'a', rowId: 'extra' }))).toBe('extra');
});

test('a new exercise takes the dock only from a lifter who has begun all the others', () => {
  const planned = editorOf(aBlock('a', [60, 60]));
  expect(dockAt(addBlocks(planned, [aBlock('b', [60])]))).toBe('a1');
  expect(dockAt(addBlocks(check(planned, 'a1'), [aBlock('b', [60])]))).toBe('b1');
});

test('removing the row that the dock is on does not send it back to a skipped exercise', () => {
  const editor = { ...check(editorOf(aBlock('a', [60]), aBlock('b', [60, 60, 60])), 'b1'), cursor: 'b2' };
  expect(dockAt(withDraft(editor, removeRow(editor.draft, 'b2')))).toBe('b3');
});
