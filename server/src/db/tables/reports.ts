export type ReportTables = unknown;
