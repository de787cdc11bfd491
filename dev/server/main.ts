import { join } from 'node:path';
import { openSampleCrew } from '../sampleCrew/seed';
import { animateCrew } from '../sampleCrew/social/animateCrew';
import { startAppServer } from './appServer';
import { startDevServer } from './devServer';
import { prepareDevDatabase } from './localDatabase';

async function run() {
  const databaseUrl = await prepareDevDatabase();
  const environment: NodeJS.Dict<string> = process.env;
  const { PORT = '4000', APP_PORT = '8081', HOST: host = '127.0.0.1' } = environment;
  let ready = false;
  const server = await startDevServer({
    databaseUrl,
    host,
    port: Number(PORT),
    mediaDir: join(import.meta.dirname, '../../.data/media'),
    onMail: (mail) => ready && console.log(`Mail to ${mail.to}: ${mail.subject}`),
  });
  console.log('Preparing the sample crew and the app. The first start takes a minute or two.');
  const [app, crew] = await Promise.all([
    startAppServer({ host, port: Number(APP_PORT), apiUrl: server.url }),
    openSampleCrew(server),
  ]);
  animateCrew(server, crew);
  ready = true;
  console.log(`\nRackmates is running at ${app.url}\n`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

run().catch((error: unknown) => {
  console.error(`\n${error instanceof Error ? error.message : String(error)}\n`);
  process.exit(1);
});
