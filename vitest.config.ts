import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts', 'test/sync/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    // Each file has a database of its own, so files can share loaded modules.
    isolate: false,
    // Each worker's server opens up to 19 of PostgreSQL's usual 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
