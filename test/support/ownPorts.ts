// Import this first. Tests keep off the ports of `npm start`, and each browser worker has a stack to itself.
import { BLOCK_SIZE } from '@/dev/ports';

const first = Number(process.env.SALUSALO_PORT ?? 4720);
const worker = Number(process.env.TEST_PARALLEL_INDEX ?? 0);
process.env.SALUSALO_PORT = String(first + worker * BLOCK_SIZE);
delete process.env.SALUSALO_HOST;
