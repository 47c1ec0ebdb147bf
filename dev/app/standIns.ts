import type { AppGateways } from '@/services/backend';

/** A phone has the real things. */
export const withStandIns = (real: AppGateways) => real;
