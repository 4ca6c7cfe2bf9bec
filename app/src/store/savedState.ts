import {user} from '@ropeline/core/contract/accounts';
import {member, venue} from '@ropeline/core/contract/venues';
import {z} from 'zod';
import {storedValue} from '../db/storage';
import type {Device} from '../device/device';
import {NEW_CONNECTION, type Connection} from './connectionSlice';
import {NO_SESSION, type Session} from './sessionSlice';

export const savedSession = storedValue(
  'session',
  1,
  z.object({
    serverUrl: z.string().nullable(),
    user: user.nullable(),
    memberships: z.array(z.object({venue, member})),
    venueId: z.string().nullable(),
  }),
);

export const savedClockOffset = storedValue('clockOffset', 1, z.number());

/** It names its user, because two browser tabs can each save half a session. */
export const secretOf = (session: Session) =>
  session.token && `${session.token} ${session.user?.id}`;

export const readSavedState = async (
  device: Device,
): Promise<{session: Session; connection: Connection}> => {
  const [secret, saved, clockOffset] = await Promise.all([
    // A keychain that cannot be read means signing in again.
    device.tokenStore.read().catch(() => null),
    savedSession.read(),
    savedClockOffset.read(),
  ]);
  const [token, userId] = secret?.split(' ') ?? [];
  return {
    session: {
      ...NO_SESSION,
      ...(token &&
        saved?.user &&
        saved.user.id === userId && {...saved, token}),
      serverUrl: device.serverUrl ?? saved?.serverUrl ?? null,
    },
    connection: {...NEW_CONNECTION, clockOffset: clockOffset ?? 0},
  };
};
