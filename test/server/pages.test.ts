import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ OPERATOR_NAME: 'Iron & <Sons>', OPERATOR_EMAIL: 'help@example.com' });
});
afterAll(() => server.close());

test.each(['/terms', '/privacy', '/delete-account'])(
  '%s is open to anyone and names the operator',
  async (path) => {
    const reply = await fetch(server.url + path);
    expect([reply.status, reply.headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
    const html = await reply.text();
    expect(html).toContain('href="mailto:help@example.com"');
    expect(html).toContain('Iron &#38; &#60;Sons&#62;');
  },
);

test('the Privacy Policy lists each kind of data that the app collects', async () => {
  const html = await (await fetch(`${server.url}/privacy`)).text();
  for (const kind of ['Fitness data', 'Purchases', 'Contact info', 'Contacts', 'User content']) {
    expect(html).toContain(`<li>${kind}`);
  }
});
