import { isPass } from '@/lib/guests/pass';
import { useSession } from './useSession';

/** Whether this device holds a pass, and no account. */
export const useIsGuest = () => isPass(useSession().uid);
