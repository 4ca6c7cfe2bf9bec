import {Chip} from '../../../components/Chip';
import type {ShownParty} from './describeParty';

type Props = Pick<ShownParty, 'badges'>;

export const PartyBadges = ({badges}: Props) =>
  badges.map(badge => <Chip key={badge.label} {...badge} />);
