import {healthRoute} from '@ropeline/core/contract/health';
import {sql} from 'kysely';
import type {Feature} from '../services';
import {asUnavailable} from './errors';

export const health: Feature = ({serve, services}) =>
  serve(healthRoute, async () => {
    await sql`select 1`
      .execute(services.doorDb)
      .catch(asUnavailable(services.log, 'database_down'));
    return {ok: true, service: 'ropeline'} as const;
  });
