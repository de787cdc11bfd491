import { findRow } from '@rackmates/core/live/draft';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useEditorSelector } from '../editor/editorContext';
import type { SheetRequest } from '../editor/listContext';
import { selectEditorDraft } from '../editor/editorSelectors';
import { DetailsSheet } from './DetailsSheet';
import { HistorySheet } from './HistorySheet';
import { OrderSheet } from './OrderSheet';
import { PinnedNoteSheet } from './PinnedNoteSheet';
import { RestSheet } from './RestSheet';
import { SetSheet } from './SetSheet';

interface EditorSheetProps {
  sheet: SheetRequest;
  onClose: () => void;
}

export function EditorSheet({ sheet, onClose }: EditorSheetProps) {
  const exerciseOf = useExerciseLookup();
  const draft = useEditorSelector(selectEditorDraft);
  if (!draft) return null;
  switch (sheet.kind) {
    case 'history':
      return <HistorySheet exercise={exerciseOf(sheet.exerciseId)} onClose={onClose} />;
    case 'note':
      return <PinnedNoteSheet exercise={exerciseOf(sheet.exerciseId)} onClose={onClose} />;
    case 'rest':
      return <RestSheet exercise={exerciseOf(sheet.exerciseId)} onClose={onClose} />;
    case 'order':
      return <OrderSheet draft={draft} onClose={onClose} />;
    case 'details':
      return <DetailsSheet draft={draft} onClose={onClose} />;
    case 'set': {
      const place = findRow(draft, sheet.rowId);
      return place ? <SetSheet place={place} onClose={onClose} /> : null;
    }
  }
}
