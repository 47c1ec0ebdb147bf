export type Passage = { heading: string; text: string };
