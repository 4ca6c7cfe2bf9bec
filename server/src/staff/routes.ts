import {staffRoutes} from '@ropeline/core/contract/staff';
import {ok} from '../http/serve';
import type {Feature} from '../services';
import {invite, invitesOf, resendInvite, revokeInvite} from './invites';
import {editMember, membersOf} from './members';

export const staff: Feature = ({serve, services}) => {
  const {db} = services;
  serve(staffRoutes.list, ({actor}) => membersOf(db, actor.venue.id).execute());
  serve(staffRoutes.names, ({actor}) =>
    membersOf(db, actor.venue.id)
      .clearSelect()
      .select(['members.id', 'displayName', 'role', 'active'])
      .execute(),
  );
  serve(staffRoutes.edit, ({actor, params, body}) =>
    editMember(services, actor, params.id, body),
  );
  serve(staffRoutes.invite, ({actor, body}) => invite(services, actor, body));
  serve(staffRoutes.invites, ({actor}) =>
    invitesOf(db, actor.venue.id).orderBy('displayName').execute(),
  );
  serve(staffRoutes.resendInvite, ({actor, params}) =>
    resendInvite(services, actor, params.id),
  );
  serve(staffRoutes.revokeInvite, ({actor, params}) =>
    ok(revokeInvite(services, actor, params.id)),
  );
};
