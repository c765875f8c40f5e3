import { plainWords } from '@market/contract';

/** This many words in a row are a quotation, not a coincidence. */
const QUOTED_RUN = 4;

function runsIn(words: string[], length: number) {
  return Array.from({ length: words.length - length + 1 }, (_, at) => words.slice(at, at + length).join(' '));
}

/** Returns a test of whether a note repeats any of these sayings: a short one whole, or a run from a longer one. */
export function quotesAnyOf(sayings: string[]) {
  const runs = new Set(
    sayings
      .map((saying) => plainWords(saying))
      .filter((words) => words.length > 0)
      .flatMap((words) => runsIn(words, Math.min(QUOTED_RUN, words.length))),
  );
  return (note: string) => {
    const words = plainWords(note);
    const lengths = Array.from({ length: QUOTED_RUN }, (_, at) => at + 1);
    return lengths.some((length) => runsIn(words, length).some((run) => runs.has(run)));
  };
}
