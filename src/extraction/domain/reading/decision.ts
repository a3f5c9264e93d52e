import type { FoundName, JudgedName, NameReading } from './nameReading';

/** The part of a reading that the user chose as the name. */
export type Decision = 'offer' | 'riskyOffer' | 'whole' | 'original';

function chosenName(
  reading: NameReading,
  decision: Decision,
): FoundName | null {
  if (decision === 'offer' || decision === 'riskyOffer')
    return reading[decision];
  const name = reading[decision];
  return { name, method: name === reading.original ? 'none' : 'pattern' };
}

export function decideName(
  reading: NameReading,
  decision: Decision | null,
): JudgedName {
  const chosen = decision && chosenName(reading, decision);
  const { name, method } = chosen ?? reading;
  return { name, method, concern: chosen ? null : reading.concern };
}
