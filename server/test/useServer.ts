import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startTestServer} from '../../test/support/testServer';
import {friday} from '../../test/support/times';

/** One server for the file. Each test starts on Friday at 23:00. */
export const useServer = (options?) => {
  const server = {};
  beforeAll(
    async () => void Object.assign(server, await startTestServer(options)),
  );
  beforeEach(() => server.clock.set(friday('23:00')));
  afterAll(() => server.stop());
  return server;
};
