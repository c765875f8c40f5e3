import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { api } from '@market/contract';
import { runTask } from '../../server/src/operator/run-task';
import { serve } from '../../server/src/operator/serve';
import { lockFolder } from '../../server/src/platform/db/folder-lock';
import { newToken } from '../../server/src/platform/secrets';
import { readSettings } from '../../server/src/platform/settings';
import { callerOf } from '../api-caller';
import { settleSampleTown } from './sample-town';

// Only these settings are taken, so that it can never touch a real database, store or mail server.
const { HOST, PORT = '3100', PUBLIC_URL, MODEL_DIR, LARGE_MODEL } = process.env;
const settings = readSettings({
  ...{ HOST, PORT, PUBLIC_URL, MODEL_DIR, LARGE_MODEL },
  DATA_DIR: '.data-demo',
  SITE_NOTICE: 'Sample town: nothing here is real',
  LOG_LEVEL: 'warn',
});
if (existsSync(settings.DATA_DIR)) lockFolder(settings.DATA_DIR)();
await rm(settings.DATA_DIR, { recursive: true, force: true });

const staff = { email: 'moderator@example.org', password: newToken().slice(0, 10) };
console.log('Making a new sample town…');
await runTask(settings, 'addModerator', staff.email, staff.password, 'Sample moderator');
const address = await serve(settings);
const { token } = await callerOf(address).call(api.signIn, { body: staff });
const people = await settleSampleTown(address, staff.password, callerOf(address, token));

console.log(`The sample town is ready. Sign in with the password ${staff.password} as:`);
for (const { email } of [...Object.values(people), staff]) console.log(`  ${email}`);
