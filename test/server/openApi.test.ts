import { expect, onTestFinished, test } from 'vitest';
import committedDocument from '../../docs/openapi.json';
import { startTestServer } from '../support/testServer';

test('docs/openapi.json matches the route contracts (regenerate it with `npm run openapi`)', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const productionPaths = Object.entries(server.getOpenApiDocument().paths).filter(
    ([path]) => !path.startsWith('/dev'),
  );
  expect(committedDocument.paths).toEqual(Object.fromEntries(productionPaths));
});
