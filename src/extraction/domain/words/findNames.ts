import { SCORE, type Script, type Word } from './word';

/** Words in a row that could be one person's name. */
export interface NameRun {
  text: string;
  start: number;
  end: number;
  script: Script;
  /** Where its first and last words are among the words of the text. */
  firstWord: number;
  lastWord: number;
}

type Part = Pick<Word, 'text' | 'script'>;

function isSurnameAndGivenName(surname: Part, given: Part): boolean {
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
    const { start, end, script } = word;
    const run = runs[runs.length - 1];
    if (
      run?.lastWord === index - 1 &&
      continues(run, text.slice(run.end, start), word, words[index + 1])
    ) {
      run.text = text.slice(run.start, end);
      run.end = end;
      run.lastWord = index;
    } else {
      runs.push({
        text: word.text,
        start,
        end,
        script,
        firstWord: index,
        lastWord: index,
      });
    }
  });
  return runs;
}
