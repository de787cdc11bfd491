import type { Context } from '../context';
import { deleteUser, reinstateUser, suspendUser } from './accounts';
import { closeReport, listReports, removeReported } from './operator';

const USAGE = `Usage: npm run moderate -- COMMAND
  list              show the open reports
  remove NUMBER     delete what a report is about, and close it
  close NUMBER      close a report and delete nothing
  suspend HANDLE    sign an account out and hide it from everyone
  reinstate HANDLE  undo a suspension
  delete HANDLE     permanently delete a suspended account`;

const ACTIONS = new Map<string, (context: Context, subject: string) => Promise<string>>([
  ['remove', removeReported],
  ['close', closeReport],
  ['suspend', suspendUser],
  ['reinstate', reinstateUser],
  ['delete', deleteUser],
]);

/** The work that the operator's words ask for, which gives what to print. Throws the usage for any others. */
export function readCommand([name = '', subject, ...extra]: string[]): (context: Context) => Promise<string> {
  if (name === 'list' && subject === undefined) return listReports;
  const action = ACTIONS.get(name);
  if (!action || !subject || extra.length > 0) throw new Error(USAGE);
  return (context) => action(context, subject);
}
