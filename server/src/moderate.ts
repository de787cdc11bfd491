import { databaseOn } from './db/database';
import { withoutQuery } from './db/errors';
import { withConnection } from './db/pool';
import { readCommand } from './moderation/command';
import { readSettings, settingsSchema } from './settings';

try {
  const command = readCommand(process.argv.slice(2));
  const settings = readSettings(settingsSchema.pick({ DATABASE_URL: true, MEDIA_DIR: true }), process.env);
  console.log(
    await withConnection(settings.DATABASE_URL, (client) =>
      command({ db: databaseOn(client), clock: Date, settings }),
    ),
  );
} catch (thrown) {
  const error = withoutQuery(thrown);
  console.error(error instanceof Error ? error.message : String(error));
  process.exitCode = 1;
}
