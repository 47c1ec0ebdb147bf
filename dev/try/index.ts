import { readdirSync } from 'node:fs';
import { dirname, parse } from 'node:path';

/** Turns the words after the kind into one result per input. */
export type Trial = (
  args: string[],
) => Iterable<unknown> | AsyncIterable<unknown>;

async function main([kind = '', ...args]: string[]) {
  const kinds = readdirSync(dirname(require.resolve('./kinds/split'))).map(
    (file) => parse(file).name,
  );
  if (!kinds.includes(kind) || args.length === 0)
    throw new Error(`Usage: npm run -s try -- ${kinds.join('|')} INPUT…`);
  const { trial }: { trial: Trial } = await import(`./kinds/${kind}.ts`);
  // npm moves to the project's root, but paths were typed elsewhere.
  process.chdir(process.env.INIT_CWD ?? '.');
  for await (const result of trial(args)) console.log(JSON.stringify(result));
}

// A reader such as `head` may stop early.
process.stdout.on('error', () => process.exit());

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
