import type { Instant } from '../time';

export type Attendance = { verifiedBy: 'checkin' | 'organizer'; at: Instant };
