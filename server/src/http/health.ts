import {healthRoute} from '@ropeline/core/contract/health';
import {sql} from 'kysely';
import type {Feature} from '../services';
import {unavailable} from './errors';

export const health: Feature = ({serve, services}) =>
  serve(healthRoute, async () => {
    await sql`select 1`.execute(services.doorDb).catch(() => {
      throw unavailable('database_down', 'The database does not answer.');
    });
    return {ok: true, service: 'ropeline'} as const;
  });
