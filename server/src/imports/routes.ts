import {
  importRoutes,
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportSource,
} from '@ropeline/core/contract/imports';
import type {Actor} from '../accounts/authorize';
import {throttle} from '../accounts/throttle';
import type {Feature} from '../services';
import {previewGuests, saveGuests} from './importGuests';
import {previewTickets, saveTickets} from './importTickets';
import {readSheet} from './readSheet';

const MAX_UPLOADS = 60;
// Base64 adds a third.
const large = {bodyLimit: MAX_IMPORT_BYTES * 1.5};

export const imports: Feature = ({serve, services}) => {
  const {db} = services;
  const read =
    (kind: ImportKind) =>
    async ({actor, body}: {actor: Actor; body: ImportSource}) => {
      await throttle(services, `import:${actor.member.userId}`, MAX_UPLOADS);
      return readSheet(kind, body, actor.venue.country);
    };

  serve(importRoutes.readGuests, read('guests'), large);
  serve(
    importRoutes.previewGuests,
    ({actor, body}) => previewGuests(db, actor, body),
    large,
  );
  serve(
    importRoutes.saveGuests,
    ({actor, body}) => saveGuests(services, actor, body),
    large,
  );
  serve(importRoutes.readTickets, read('tickets'), large);
  serve(
    importRoutes.previewTickets,
    ({actor, body}) => previewTickets(db, actor, body),
    large,
  );
  serve(
    importRoutes.saveTickets,
    ({actor, body}) => saveTickets(services, actor, body),
    large,
  );
};
