import type { PhotoStore } from '../media/store';
import { closeReport, listReports, removeReported, setSuspended } from './operator';

const USAGE = `Usage: npm run moderate -- COMMAND
  list              show the open reports
  remove NUMBER     delete what a report is about, and close it
  close NUMBER      close a report and delete nothing
  suspend HANDLE    sign an account out and hide it from everyone
  reinstate HANDLE  undo a suspension`;

const ACTIONS = new Map<string, (store: PhotoStore, subject: string) => Promise<string>>([
  ['remove', removeReported],
  ['close', closeReport],
  ['suspend', (store, handle) => setSuspended(store, handle, true)],
  ['reinstate', (store, handle) => setSuspended(store, handle, false)],
]);

/** The work that the operator's words ask for, which gives what to print. Throws the usage for any others. */
export function readCommand([name = '', subject, ...extra]: string[]): (
  store: PhotoStore,
) => Promise<string> {
  if (name === 'list' && subject === undefined) return listReports;
  const action = ACTIONS.get(name);
  if (!action || !subject || extra.length > 0) throw new Error(USAGE);
  return (store) => action(store, subject);
}
