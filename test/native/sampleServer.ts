import { openSampleCrew } from '@rackmates/dev/sampleCrew/seed';
import { startTestServer } from '../support/testServer';

// Jest cannot load the server's ES modules, so this runs in a process of its own until its parent lets go.
const server = await startTestServer();
const { noor, ines } = await openSampleCrew(server);
process.send({ apiUrl: server.url, lifter: { token: noor.token, me: noor.me }, friendId: ines.me.id });
process.on('disconnect', () => server.close());
