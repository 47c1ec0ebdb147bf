import { online } from '@/services/connection';
import { useSignal } from './useSignal';

export const useOnline = () => useSignal(online);
