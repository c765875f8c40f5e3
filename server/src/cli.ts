#!/usr/bin/env node
import { resolve } from 'node:path';
import askPassword from '@inquirer/password';
import { Argument, program } from 'commander';
import manifest from '../../package.json';
import { fetchSentenceModel } from './features/assistant';
import { fetchDraftingModels } from './features/drafts';
import { moveToPostgres, restore } from './operator/backups';
import { runTask } from './operator/run-task';
import { serve } from './operator/serve';
import type { TaskName } from './operator/tasks';
import { Refused } from './platform/http/refusals';
import { createMailer } from './platform/mail';
import { OperatorError, readSettings } from './platform/settings';

const settings = () => readSettings(process.env);
const task = async (name: TaskName, ...words: string[]) =>
  console.log(await runTask(settings(), name, ...words));

program
  .name(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText(
    'after',
    '\nSettings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL and more.\nSee docs/operating.md.',
  );

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => void (await serve(settings())));

const moderator = program.command('moderator').description('add, list or remove staff accounts');
moderator
  .command('add <email>')
  .description('make a staff account; asks for the password, or reads MODERATOR_PASSWORD')
  .option('--name <name>', 'the name that colleagues see', '')
  .action(async (email: string, { name }: { name: string }) => {
    if (!process.env.MODERATOR_PASSWORD && !process.stdin.isTTY)
      throw new OperatorError('Set MODERATOR_PASSWORD, or run this in a terminal.');
    await task(
      'addModerator',
      email,
      process.env.MODERATOR_PASSWORD || (await askPassword({ message: 'Password:' })),
      name,
    );
  });
moderator
  .command('list')
  .description('list the staff accounts')
  .action(() => task('listModerators'));
moderator
  .command('remove <email>')
  .description('delete a staff account')
  .action((email: string) => task('removeModerator', email));

program
  .command('reset-link <email>')
  .description('print a password reset link, good for an hour')
  .action((email: string) => task('resetLink', email));

program
  .command('sign-ups')
  .description('pause or resume new accounts')
  .addArgument(new Argument('<change>').choices(['pause', 'resume']))
  .action((change: string) => task('signUps', change));

program
  .command('mail-test <email>')
  .description('send one email through SMTP_URL')
  .action(async (to: string) => {
    const mailer = createMailer(settings());
    if (!mailer) throw new OperatorError('Set SMTP_URL and MAIL_FROM first.');
    await mailer
      .send({ to, subject: 'Neighborhood Marketplace mail test', text: 'Mail works.' })
      .catch((error: Error) => {
        throw new OperatorError(`The mail was not sent: ${error.message}`);
      });
    console.log(`Sent to ${to}.`);
  });

program
  .command('fetch-models')
  .description('download and prepare the models in MODEL_DIR, to copy to a server without internet')
  .action(async () => {
    await fetchSentenceModel(settings().MODEL_DIR);
    await fetchDraftingModels(settings(), console.log);
  });

program
  .command('backup <folder>')
  .description('copy the database and files to a new folder; the server may be running')
  .action((folder: string) => task('backup', resolve(folder)));

program
  .command('restore <folder>')
  .description('load a backup; no server may be running')
  .option('--replace', 'discard the accounts that are there now')
  .action(async (folder: string, options: { replace?: boolean }) => {
    await restore(settings(), resolve(folder), options);
    console.log('Restored.');
  });

program
  .command('move-to-postgres <url>')
  .description('copy the embedded database to an empty PostgreSQL one; no server may be running')
  .action(async (address: string) => {
    await moveToPostgres(settings(), address);
    console.log('Moved. Start the server with DATABASE_URL set to that address.');
  });

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  const explainsItself = error instanceof OperatorError || error instanceof Refused || error.syscall;
  console.error(explainsItself ? error.message : error);
  process.exit(1);
});
