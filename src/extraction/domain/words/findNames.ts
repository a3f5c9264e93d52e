import { alphabeticScript } from './alphabetic/alphabeticScript';
import type { Script, Word } from './word';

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

const isEnglishNameWith = (surname: Part, given: Part) =>
  given.script === alphabeticScript && surname.script.isSurname(surname.text);

function continues(run: NameRun, gap: string, word: Word): boolean {
  if (run.script === word.script)
    return run.script.continues(run.text, gap, word.text);
  // Kevin 김 is the one way in which a name mixes scripts.
  return (
    gap.trim() === '' &&
    (isEnglishNameWith(run, word) || isEnglishNameWith(word, run))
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
      continues(run, text.slice(run.end, start), word)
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
