import { authRoutes } from '@rackmates/core/auth/contract';
import { userRoutes } from '@rackmates/core/users/contract';
import type { PageForm } from './page';

/** Signs in by mailed code and deletes, through the same routes that the app calls. */
export const deletionForm: PageForm = {
  heading: 'Delete it here',
  markup: `
    <form id="ask">
      <label>Email <input name="email" type="email" autocomplete="email" required></label>
      <button>Send code</button>
    </form>
    <form id="erase" hidden>
      <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
      <button class="danger">Delete my account</button>
    </form>
    <p id="outcome" role="status"></p>`,
  script: `
    const [ask, erase, outcome] = ['ask', 'erase', 'outcome'].map((id) => document.getElementById(id));

    async function call(path, request) {
      const reply = await fetch('.' + path, request).catch(() => null);
      if (!reply) throw new Error('Can’t reach Rackmates. Check your connection and try again.');
      const answer = await reply.json().catch(() => ({}));
      if (!reply.ok) throw new Error(answer.message ?? 'Something went wrong. Try again in a moment.');
      return answer;
    }

    const post = (path, body) =>
      call(path, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });

    const onSubmit = (form, act) =>
      form.addEventListener('submit', async (event) => {
        event.preventDefault();
        form.querySelector('button').disabled = true;
        outcome.textContent = await act().catch((error) => error.message);
        form.querySelector('button').disabled = false;
      });

    onSubmit(ask, async () => {
      await post('${authRoutes.requestCode.url}', { email: ask.email.value });
      erase.hidden = false;
      erase.code.focus();
      return 'We’ve emailed you a code.';
    });

    onSubmit(erase, async () => {
      const { token, me } = await post('${authRoutes.signIn.url}', { email: ask.email.value, code: erase.code.value.trim() });
      const path = me ? '${userRoutes.remove.url}' : '${authRoutes.signOut.url}';
      await call(path, { method: 'DELETE', headers: { authorization: 'Bearer ' + token } });
      ask.hidden = Boolean(me);
      erase.hidden = true;
      return me ? 'Your account was deleted.' : 'No account uses that address.';
    });`,
};
