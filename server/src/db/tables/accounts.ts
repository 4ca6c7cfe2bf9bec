import type {ActivityDetail} from '@ropeline/core/contract/activity';
import type {Role} from '@ropeline/core/permissions';
import type {Generated} from 'kysely';
import type {Timestamp, VenueRow} from './columns';

export type AccountTables = {
  users: {
    id: Generated<string>;
    email: string;
    name: string;
    passwordHash: string;
  };
  signInTokens: {tokenHash: string; userId: string; expiresAt: Timestamp};
  mailedTokens: {
    tokenHash: string;
    purpose: 'sign_up' | 'reset' | 'invite';
    email: string;
    name: string;
    inviteId: string | null;
    expiresAt: Timestamp;
  };
  throttles: {key: string; attempts: number; expiresAt: Timestamp};
  venues: {
    id: Generated<string>;
    name: string;
    timezone: string;
    currency: string;
    country: string;
    nightCutoff: string;
    capacity: number | null;
    paymentAccountId: string | null;
    ownTerminal: Generated<boolean>;
    createdAt: Timestamp;
  };
  venueSequences: {venueId: string; seq: Generated<number>};
  members: VenueRow & {
    userId: string;
    role: Role;
    displayName: string;
    active: Generated<boolean>;
  };
  invites: VenueRow & {
    email: string;
    displayName: string;
    role: Role;
    invitedBy: string;
    expiresAt: Timestamp;
  };
  activity: {
    id: Generated<number>;
    venueId: string;
    memberId: string | null;
    at: Timestamp;
    detail: ActivityDetail;
  };
};
