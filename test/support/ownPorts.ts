// Import this first. Tests keep off the ports of `npm start`, and each browser worker has a stack to itself.
import { BLOCK_SIZE } from '@/dev/ports';

const { SALUSALO_PORT = 4720, TEST_PARALLEL_INDEX = 0 } = process.env;
process.env.SALUSALO_PORT = String(
  Number(SALUSALO_PORT) + Number(TEST_PARALLEL_INDEX) * BLOCK_SIZE,
);
delete process.env.SALUSALO_HOST;
