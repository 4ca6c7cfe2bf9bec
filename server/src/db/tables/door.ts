import type {CheckInSource, Gender} from '@ropeline/core/contract/enums';
import type {FlagDetail, FlagKind} from '@ropeline/core/contract/flags';
import type {Refusal} from '@ropeline/core/contract/operations';
import type {Generated} from 'kysely';
import type {StampedRow, Timestamp, VenueRow} from './columns';

type Happening = {night: string; memberId: string; at: Timestamp};

export type DoorTables = {
  operations: {
    venueId: string;
    localId: string;
    memberId: string;
    question: boolean;
    refusal: Refusal | null;
    receivedAt: Timestamp;
  };
  checkIns: StampedRow &
    Happening & {
      source: CheckInSource;
      refId: string | null;
      gender: Gender | null;
      claimed: number;
      count: number;
      customerId: string | null;
      undone: Generated<boolean>;
      undoneBy: string | null;
    };
  memberSyncs: {venueId: string; memberId: string; syncedAt: Timestamp};
  passages: StampedRow & Happening & {delta: number};
  flags: VenueRow &
    Happening & {
      localId: string;
      kind: FlagKind;
      refId: string | null;
      detail: FlagDetail;
      handledAt: Timestamp | null;
      handledBy: string | null;
    };
};
