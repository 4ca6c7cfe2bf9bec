/** The device could not save a door action, so the action did not happen. */
export class StorageFailure extends Error {}
