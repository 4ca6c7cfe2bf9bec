export const WaitingWork = () => null;
