import type { SocketAnswer } from '@market/contract';
import type { Socket } from 'socket.io';
import type { Feature } from '../feature';
import { admit, bearerToken, type Authenticate } from '../http/access';
import { refusalFor } from '../http/error-reply';
import { limitRate } from '../http/rate-limits';
import { checked } from '../http/read-call';
import { beginWork, transact, type Services } from '../work';
import { sessionRoom, STAFF_ROOM, userRoom } from './rooms';
import type { SocketMessage } from './socket-message';

const tokenOf = ({ handshake }: Socket) =>
  String(handshake.auth.token ?? bearerToken(handshake.headers.authorization) ?? '');

export function serveSockets(services: Services, authenticate: Authenticate, features: Feature[]) {
  async function roomsFor(socket: Socket) {
    const work = beginWork(services);
    const user = admit(await authenticate(work, tokenOf(socket)), 'account');
    await limitRate(services, 'write', `connect ${user.id}`);
    const further = await Promise.all(features.map((feature) => feature.rooms?.(work, user) ?? []));
    return [
      userRoom(user.id),
      sessionRoom(user.sessionId),
      ...(user.role === 'moderator' ? [STAFF_ROOM] : []),
      ...further.flat(),
    ];
  }

  async function answer(
    socket: Socket,
    { name, input, reply, handle }: SocketMessage,
    given: unknown,
  ): Promise<SocketAnswer<unknown>> {
    try {
      const work = beginWork(services);
      // Asked again for each message, so that a suspension holds on a socket that is already open.
      const user = admit(await authenticate(work, tokenOf(socket)), 'neighbor');
      await limitRate(services, 'write', `${name} ${user.id}`);
      const call = { user, body: checked(input, given) } as never;
      return { reply: await transact(work, async (scope) => reply.parse(await handle(scope, call))) };
    } catch (error) {
      const { code, message } = refusalFor(error, services.log);
      return { error: { code, message } };
    }
  }

  services.io.use((socket, next) => {
    roomsFor(socket).then(
      (rooms) => {
        socket.data = { rooms };
        next();
      },
      (error: unknown) => {
        const { code, message } = refusalFor(error, services.log);
        next(Object.assign(new Error(message), { data: { code } }));
      },
    );
  });

  services.io.on('connection', (socket) => {
    void socket.join((socket.data as { rooms: string[] }).rooms);
    // One at a time, so that a sender's messages keep their order.
    let previous: Promise<unknown> = Promise.resolve();
    for (const message of features.flatMap((feature) => feature.socketMessages ?? [])) {
      socket.on(message.name, (given, acknowledge) => {
        previous = previous.then(async () => {
          const result = await answer(socket, message, given);
          if (typeof acknowledge === 'function') acknowledge(result);
        });
      });
    }
  });
}
