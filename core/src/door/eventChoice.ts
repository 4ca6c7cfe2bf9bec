/** Which events a door was asked about, and which of them it admits. */
type EventChoice = {offered: string[]; admitted: string[]};

/**
 * The events that a door admits, of those that pass now. Null when it must be
 * asked: about an event that is new to it, or because its own have ended.
 */
export const admittedEventIds = (
  passingIds: string[],
  {offered, admitted}: EventChoice,
) => {
  if (passingIds.length <= 1) return passingIds;
  const chosen = passingIds.filter(id => admitted.includes(id));
  return chosen.length > 0 && passingIds.every(id => offered.includes(id))
    ? chosen
    : null;
};
