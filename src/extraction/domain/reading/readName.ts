import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { extractName } from '../extractName';
import { isPlainName } from '../isPlainName';
import { suggestName } from '../suggestName';
import type { Concern, NameReading } from './nameReading';

type TemplateExtraction = ReturnType<typeof extractName>;

function concernOf({ name, doubtful }: TemplateExtraction): Concern | null {
  if (doubtful) return 'doubtfulCut';
  return isPlainName(name) ? null : 'notPlain';
}

/** The one verdict, for Convert, Save and Batch. */
function judge(original: string, extraction: TemplateExtraction): NameReading {
  const { name, method, doubt } = extraction;
  const concern = concernOf(extraction);
  const whole = doubt?.whole ?? name;
  const suggested = concern && suggestName(whole);
  return {
    original,
    name,
    method,
    concern,
    whole,
    offer: suggested ? { name: suggested, method } : null,
    riskyOffer:
      doubt && doubt.cut !== suggested
        ? { name: doubt.cut, method: 'pattern' }
        : null,
  };
}

export function readTypedName(
  cleanedText: string,
  { current }: KnownTemplates,
): NameReading {
  return judge(cleanedText, extractName(cleanedText, current, 'typed'));
}

export function readContactName(
  { displayName, hasNameParts }: ContactSummary,
  { current, former }: KnownTemplates,
): NameReading {
  const reading = judge(
    displayName,
    extractName(displayName, current, 'contact', former),
  );
  // A company or a number holds no person to look for, and has a risk of its own.
  return hasNameParts ? reading : { ...reading, concern: null, offer: null };
}
