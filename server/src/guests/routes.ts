import {guestRoutes} from '@ropeline/core/contract/guests';
import {nightOf} from '@ropeline/core/nights';
import {ok} from '../http/serve';
import {ownPromoterId} from '../promoters/terms';
import type {Feature} from '../services';
import {addEntry} from './addEntry';
import {editEntry, removeEntry} from './editEntry';
import {listEntries, readEntry} from './readEntries';
import {guestSnapshot} from './snapshot';

export const guests: Feature = ({serve, services}) => {
  const {db} = services;
  serve(guestRoutes.list, ({actor, query}) => listEntries(db, actor, query));
  serve(guestRoutes.snapshot, ({actor, query}) =>
    guestSnapshot(
      db,
      actor.venue.id,
      query.night ?? nightOf(actor.now, actor.venue),
      ownPromoterId(actor),
    ),
  );
  serve(guestRoutes.read, ({actor, params, query}) =>
    readEntry(db, actor, params.id, query.night),
  );
  serve(guestRoutes.add, ({actor, body}) => addEntry(services, actor, body));
  serve(guestRoutes.edit, ({actor, params, body}) =>
    editEntry(services, actor, params.id, body),
  );
  serve(guestRoutes.remove, ({actor, params}) =>
    ok(removeEntry(services, actor, params.id)),
  );
};
