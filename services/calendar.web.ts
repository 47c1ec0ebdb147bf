// A page cannot reach the device's calendar.
export const deviceCalendar = null;
