import { EmptyState } from '../../../components/ui';

export function NoRecords() {
  return (
    <EmptyState
      icon="trophy"
      color="record"
      title="No records yet"
      message="The first set of any lift is a record. They only go up from there."
    />
  );
}
