export type CloseOutTables = unknown;
