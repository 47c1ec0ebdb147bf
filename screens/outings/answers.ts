export const ANSWERS = [
  { value: 'yes', label: 'Yes', tone: 'mint' },
  { value: 'maybe', label: 'Maybe', tone: 'amber' },
  { value: 'no', label: 'No', tone: 'red' },
] as const;
