import type {WebSocket} from '@fastify/websocket';
import type {Member} from '@ropeline/core/contract/venues';
import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {authorize} from '../accounts/authorize';
import {forbidden, HttpError} from '../http/errors';
import type {Feature} from '../services';

const GREETING_TIMEOUT_MS = 5000;
const PING_MS = 30_000;
const TRY_AGAIN_LATER = 1013;

const greeting = z.object({token: z.string(), venueId: z.string()});

type Listener = {
  credentials: z.infer<typeof greeting>;
  member: Member;
  answeredPing: boolean;
};

/** Close codes are 4000 plus the HTTP status that a request would get. */
const turnAway = (socket: WebSocket, error: unknown) =>
  socket.close(
    error instanceof HttpError ? 4000 + error.statusCode : TRY_AGAIN_LATER,
  );

export const live: Feature = ({app, services}) => {
  const listeners = new Map<WebSocket, Listener>();

  const admit = async (
    socket: WebSocket,
    credentials: Listener['credentials'],
  ) => {
    const {actor} = await authorize(services, 'venue.read', credentials);
    const known = listeners.get(socket)?.member;
    if (!actor || (known && known.role !== actor.member.role))
      throw forbidden();
    if (socket.readyState !== socket.OPEN) return;
    listeners.set(socket, {
      credentials,
      member: actor.member,
      answeredPing: true,
    });
    socket.send(known ? 'changed' : 'ready');
  };

  const check = (socket: WebSocket, credentials: Listener['credentials']) =>
    services.background.run('socket sign-in', () =>
      admit(socket, credentials).catch(error => turnAway(socket, error)),
    );

  app.get('/live', {websocket: true, schema: {hide: true}}, socket => {
    const timeout = setTimeout(() => socket.close(4408), GREETING_TIMEOUT_MS);
    socket.once('message', message => {
      clearTimeout(timeout);
      const [, credentials] = attempt(() =>
        greeting.parse(JSON.parse(String(message))),
      );
      if (credentials) check(socket, credentials);
      else socket.close(4400);
    });
    socket.on('pong', () => {
      const listener = listeners.get(socket);
      if (listener) listener.answeredPing = true;
    });
    socket.on('close', () => {
      clearTimeout(timeout);
      listeners.delete(socket);
    });
  });

  services.nudges.heard
    .on('venue', venueId => {
      for (const [socket, {member}] of listeners)
        if (member.venueId === venueId) socket.send('changed');
    })
    .on('access', userId => {
      for (const [socket, {member, credentials}] of listeners)
        if (member.userId === userId) check(socket, credentials);
    })
    // Anything may have been missed while this process was not listening.
    .on('reconnected', () =>
      listeners.forEach(({credentials}, socket) => check(socket, credentials)),
    );

  services.background.every(PING_MS, 'socket ping', async () => {
    for (const [socket, listener] of listeners) {
      if (listener.answeredPing) socket.ping();
      else socket.terminate();
      listener.answeredPing = false;
    }
  });
};
