import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { api } from '@market/contract';
import { builtFile } from '../packaged-files';
import { clientOf, PASSWORD } from './client';

/** Runs the built command. It rejects, with `stderr`, when the command fails. */
export const operate = (env, ...words) =>
  promisify(execFile)(process.execPath, [builtFile('cli.js'), ...words], { env });

/** A moderator of a server from `startServer`, made as an operator makes one. */
export async function addModerator({ address, env }, name = 'Moderator') {
  const email = `${randomUUID()}@example.org`;
  await operate({ ...env, MODERATOR_PASSWORD: PASSWORD }, 'moderator', 'add', email, '--name', name);
  const { token, user } = await clientOf(address).call(api.signIn, { body: { email, password: PASSWORD } });
  return { ...user, ...clientOf(address, token) };
}
