import { SCORE, type Word } from './word';

/** Words in a row that could be one person's name. */
export type NameRun = Omit<Word, 'kind'>;

function isSurnameAndGivenName(surname: NameRun, given: NameRun): boolean {
  if (!surname.script.isSurname(surname.text)) return false;
  const { score, isFull } = given.script.rate(given.text);
  return score >= SCORE.givenName && !isFull && !/^[A-Z]+$/.test(surname.text);
}

function continues(
  run: NameRun,
  gap: string,
  word: Word,
  wordAfter?: Word,
): boolean {
  if (run.script === word.script)
    return run.script.continues(run.text, gap, word.text);
  // A name changes script only between its two parts: Kevin 김, but not Kevin 김 하린.
  const goesOn = wordAfter?.kind === 'name' && wordAfter.start === word.end + 1;
  return (
    gap.trim() === '' &&
    !goesOn &&
    (isSurnameAndGivenName(run, word) || isSurnameAndGivenName(word, run))
  );
}

export function findNames(text: string, words: readonly Word[]): NameRun[] {
  const runs: NameRun[] = [];
  words.forEach((word, index) => {
    if (word.kind !== 'name') return;
    const run = words[index - 1]?.kind === 'name' && runs.at(-1);
    if (
      run &&
      continues(run, text.slice(run.end, word.start), word, words[index + 1])
    ) {
      run.text = text.slice(run.start, word.end);
      run.end = word.end;
    } else runs.push({ ...word });
  });
  return runs;
}
