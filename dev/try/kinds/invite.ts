import { readInvite } from '@/lib/groups/readInvite';
import type { Trial } from '..';

export const trial: Trial = (texts) => texts.map(readInvite);
