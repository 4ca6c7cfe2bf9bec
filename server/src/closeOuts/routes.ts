import {closeOutRoutes} from '@ropeline/core/contract/closeOuts';
import {ok} from '../http/serve';
import type {Feature} from '../services';
import {addDrop, removeDrop, setFloat} from './floatsAndDrops';
import {readDrawers} from './readDrawers';
import {signOff} from './signOff';

export const closeOuts: Feature = ({serve, services}) => {
  serve(closeOutRoutes.list, ({actor, params}) =>
    readDrawers(services.db, {venueId: actor.venue.id, night: params.night}),
  );
  serve(closeOutRoutes.setFloat, ({actor, params, body}) =>
    ok(setFloat(services, actor, params, body.amountCents)),
  );
  serve(closeOutRoutes.addDrop, ({actor, params, body}) =>
    ok(addDrop(services, actor, params, body)),
  );
  serve(closeOutRoutes.removeDrop, ({actor, params}) =>
    ok(removeDrop(services, actor, params)),
  );
  serve(closeOutRoutes.signOff, ({actor, params, body}) =>
    ok(signOff(services, actor, params, body)),
  );
};
