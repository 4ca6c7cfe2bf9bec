import {accountRoutes} from '@ropeline/core/contract/accounts';
import {MINUTE_MS} from '@ropeline/core/nights';
import {ok} from '../http/serve';
import type {Feature} from '../services';
import {requestReset, signUp} from './mailedLinks';
import {changePassword, renameUser} from './profile';
import {signIn, signOut} from './signIn';

export const accounts: Feature = ({serve, services}) => {
  serve(accountRoutes.signUp, ({body}) => ok(signUp(services, body)));
  serve(accountRoutes.signIn, ({body, request}) =>
    signIn(services, body, request.ip),
  );
  serve(accountRoutes.reset, ({body}) =>
    ok(requestReset(services, body.email)),
  );
  serve(accountRoutes.signOut, ({user, tokenHash}) =>
    ok(signOut(services, user.id, tokenHash)),
  );
  serve(accountRoutes.read, async ({user}) => user);
  serve(accountRoutes.rename, ({user, body}) =>
    renameUser(services, user, body.name),
  );
  serve(accountRoutes.changePassword, ({user, tokenHash, body}) =>
    ok(changePassword(services, {user, tokenHash}, body)),
  );

  services.background.every(60 * MINUTE_MS, 'token clean-up', async () => {
    const now = services.clock.now().toISOString();
    for (const table of [
      'signInTokens',
      'mailedTokens',
      'throttles',
    ] as const) {
      await services.db
        .deleteFrom(table)
        .where('expiresAt', '<', now)
        .execute();
    }
  });
};
