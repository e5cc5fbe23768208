import type { DevAddress } from '../endpoints';

/**
 * The servers that emulator and browser tests use. `npm test` starts its own; set
 * UPRIGHTS_TEST_PORT=8081 to run a single test against `npm run dev`.
 */
export const TEST_ADDRESS: DevAddress = {
  host: '127.0.0.1',
  metroPort: Number(process.env.UPRIGHTS_TEST_PORT ?? 8181),
};
