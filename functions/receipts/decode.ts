import { sum } from '@/lib/money';
import { ocrTextOf, type OcrText, type Spelling } from '@/lib/receipts/ocrText';
import { median, rankBy } from '@/lib/receipts/ranking';
import type { RawTimeStep } from './models';

/** What may stand in one narrow slice of a strip, likeliest first. Empty text is the CTC blank. */
type TimeStep = Spelling[];

const LEAST_CHANCE = 0.001;
const MOST_SPELLINGS = 40;
/** On blurred print the vote splits between letters, and the blank would win it. */
const BLANK_WEIGHT = 0.2;
const SPACE_CHANCE = 0.05;
/** A Chinese character is left out, unless a Latin one is at least this likely beside it. */
const FOREIGN_WEIGHT = 0.05;

function inLatin([blank, ...classes]: RawTimeStep): TimeStep {
  const foreign = classes.filter(({ text }) => !text);
  const nothing =
    blank!.chance + FOREIGN_WEIGHT * sum(foreign.map(({ chance }) => chance));
  return rankBy(
    [
      { text: '', chance: BLANK_WEIGHT * nothing + LEAST_CHANCE / 10 },
      ...classes.filter((each): each is Spelling => !!each.text),
    ],
    ({ chance }) => chance,
  );
}

/** The likeliest characters, each with the slices that it spans. */
function charactersOf(slices: TimeStep[]) {
  const characters: (Spelling & { from: number; to: number })[] = [];
  slices.forEach(([likeliest], at) => {
    const { text, chance } = likeliest!;
    const last = characters.at(-1);
    if (last?.text === text && last.to === at - 1)
      Object.assign(last, { to: at, chance: Math.max(chance, last.chance) });
    else if (text.trim()) characters.push({ text, chance, from: at, to: at });
  });
  return characters;
}

/** The model learned mostly on Chinese, and leaves spaces out unless they are put back. */
function markSpaces(slices: TimeStep[]): TimeStep[] {
  const characters = charactersOf(slices);
  const strides = characters.slice(1).map((next, index) => {
    const last = characters[index]!;
    return (next.from + next.to - last.from - last.to) / 2;
  });
  const pitch =
    sum(strides.map((stride) => Math.min(stride, 1.5 * median(strides)))) /
    strides.length;
  const marked = [...slices];
  strides.forEach((stride, index) => {
    const [last, next] = [characters[index]!, characters[index + 1]!];
    const between = slices.slice(last.to + 1, next.from).flat();
    const hint = sum(
      between.map(({ text, chance }) => (text === ' ' ? chance : 0)),
    );
    const wordGap =
      /[A-Za-z][A-Z]/.test(last.text + next.text) || stride > 1.35 * pitch;
    if (
      between.length > 0 &&
      (stride > 1.9 * pitch || (hint > SPACE_CHANCE && wordGap))
    )
      marked[Math.floor((last.to + next.from) / 2)] = [
        // A gap between columns keeps its width.
        {
          text: ' '.repeat(Math.max(1, Math.round(stride / pitch - 1.2))),
          chance: 1,
        },
      ];
  });
  return marked;
}

/** CTC beam search for the likeliest texts. They differ only around figures, which arithmetic can later judge. */
function spell(slices: TimeStep[]): Spelling[] {
  let paths = [{ text: '', last: '', chance: 1 }];
  for (const slice of slices) {
    const options = slice.some(({ text }) => /[\d.-]/.test(text))
      ? slice.slice(0, 6)
      : slice.slice(0, 1);
    const whole = sum(options.map(({ chance }) => chance));
    const next = new Map<string, (typeof paths)[number]>();
    for (const path of paths) {
      for (const option of options) {
        const repeats =
          option.text === path.last ||
          (option.text === ' ' && path.text.endsWith(' '));
        const text = repeats ? path.text : path.text + option.text;
        const key = `${text}\n${option.text}`;
        const chance =
          (path.chance * option.chance) / whole + (next.get(key)?.chance ?? 0);
        next.set(key, { text, last: option.text, chance });
      }
    }
    paths = rankBy(next.values(), ({ chance }) => chance).slice(
      0,
      MOST_SPELLINGS,
    );
  }
  return paths
    .filter(({ chance }) => chance >= paths[0]!.chance * LEAST_CHANCE)
    .map(({ text, chance }) => ({ text: text.trim(), chance }));
}

/** Turns the recognizer's scores for each slice of a strip into text. */
export function decodeStrip(scores: RawTimeStep[]): OcrText {
  const slices = scores.map(inLatin);
  const certainties = charactersOf(slices).map(({ chance }) => chance);
  return ocrTextOf(
    spell(markSpaces(slices)),
    sum(certainties) / certainties.length || 0,
  );
}
