import { cutsWord } from '../aiRules';
import type { FoundName, NameReading } from './nameReading';

/** A model's answer is sure only where the app's own suggestion agrees. Otherwise it is offered. */
export function withAnswer(
  reading: NameReading,
  answer: FoundName | null,
): NameReading {
  if (!answer) return reading;
  if (answer.name === reading.offer?.name)
    return { ...reading, ...answer, offer: answer, concern: null };
  return reading.offer || cutsWord(reading.original, answer.name)
    ? { ...reading, riskyOffer: answer }
    : { ...reading, offer: answer };
}
