import * as fc from 'fast-check';
import { createNumberIndex, readPhoneNumber } from './phoneNumber';

test.each([
  ['01023456701', 'KR', '010-2345-6701'],
  ['1023456701', 'KR', '010-2345-6701'],
  ['+82 010 2345 6701', 'KR', '010-2345-6701'],
  ['+82 (0)10-2345-6701', 'KR', '010-2345-6701'],
  ['82-10-2345-6701', 'KR', '010-2345-6701'],
  ['0082 10 2345 6701', 'KR', '010-2345-6701'],
  ['\u202d０１０－２３４５－６７０１\u202c', 'KR', '010-2345-6701'],
  ['02)345-6789', 'KR', '02-345-6789'],
  ['1588-1234', 'KR', '1588-1234'],
  ['202.555.0141', 'US', '(202) 555-0141'],
  ['1-202-555-0141', 'US', '(202) 555-0141'],
  ['555-123-4567', 'US', '(555) 123-4567'],
  ['+1 416 555 0141', 'US', '(416) 555-0141'],
  ['202-555-0141 x12', 'US', '(202) 555-0141,12'],
  ['+447700900123', 'GB', '07700 900123'],
  ['06.12.34.56.78', 'FR', '06 12 34 56 78'],
  ['010-2345-6701', 'CN', '010 2345 6701'],
  ['(202) 555-0141', 'KR', '+1 202 555 0141'],
  ['010-2345-6701', 'US', '+82 10 2345 6701'],
  ['010-2345-6701', 'GB', '+82 10 2345 6701'],
  ['010-2345-6701', 'DE', '+82 10 2345 6701'],
  ['010-4930-1234', 'JP', '+82 10 4930 1234'],
  ['010-2345-6701', null, '010-2345-6701'],
  ['202-555-0141', '419', '(202) 555-0141'],
  ['07700 900123', null, '07700 900123'],
])('%s in %s is shown as %s', (written, region, shown) => {
  const number = readPhoneNumber(written, region);
  expect(number).toMatchObject({ shown, isComplete: true });
  expect(readPhoneNumber(number.text, region)).toEqual(number);
});

test.each([
  ['010 2345 6701', 'KR', '010-2345-6701'],
  ['+82 10-2345-6701', 'KR', '+82 10 2345 6701'],
  ['821023456701', 'KR', '+82 10 2345 6701'],
  ['+1 202 555 0141', 'US', '+1 202 555 0141'],
  ['1-202-555-0141', 'US', '(202) 555-0141'],
  ['0044 7400 123456', 'GB', '+44 7400 123456'],
  ['0044 7400 123456', 'US', '+44 7400 123456'],
  ['491713920002', 'DE', '+49 171 3920002'],
  ['491713920002', 'US', '+49 171 3920002'],
  ['33612345678', 'DE', '+33 6 12 34 56 78'],
  ['1713920002', 'DE', '0171 3920002'],
  ['15123456789', 'DE', '01512 3456789'],
  ['31987654321', 'BR', '(31) 98765-4321'],
])('%s in %s is stored as %s', (written, region, text) => {
  expect(readPhoneNumber(written, region).text).toBe(text);
});

test.each([
  ['010-123-567', 'KR'],
  ['010-2345-670', 'KR'],
  ['010-2345-67012', 'KR'],
  ['0102345670', 'KR'],
  ['+82 10 2345 670', 'US'],
  ['010-2345-670', 'US'],
  ['010-2345-670', null],
  ['555-0141', 'US'],
  ['(202) 555-014', 'US'],
])('%s in %s is incomplete', (text, region) => {
  expect(readPhoneNumber(text, region)).toMatchObject({
    text,
    isComplete: false,
  });
});

test.each([
  '20231234',
  '202312345',
  '2023-12345',
  '18011234',
  '201012345678',
  '2027-01-04',
  '2027. 1. 4',
  '01/04/2027',
  '010305',
  '010305-4123456',
  '110-234-567890',
  '123-45-6789',
  '02139-4307',
  '1.000.000',
  '김민지',
  '',
])('%s is not a phone number', (text) => {
  for (const region of ['KR', 'US', null])
    expect(readPhoneNumber(text, region)).toBeNull();
});

describe('finding contacts by number', () => {
  const find = (books, written, region) => {
    const contacts = books.map((phones, id) => ({ id, phones }));
    const index = createNumberIndex(contacts, region);
    return index(readPhoneNumber(written, region)).map(({ id }) => id);
  };

  test('any writing finds any other, and no other number', () => {
    const writing = fc.constantFrom(
      '010-$1-$2',
      '010$1$2',
      '(010) $1.$2',
      '+82 10-$1-$2',
      '+82 010 $1 $2',
      '+8210$1$2',
      '8210$1$2',
    );
    fc.assert(
      fc.property(
        fc.stringMatching(/^[3-9][0-9]{7}$/),
        writing,
        writing,
        fc.constantFrom('KR', 'US', 'JP', null),
        (digits, stored, pasted, region) => {
          const write = (eight, form) => eight.replace(/(....)(....)/, form);
          const books = [`2${digits.slice(1)}`, digits].map((eight) => [
            write(eight, stored),
          ]);
          expect(find(books, write(digits, pasted), region)).toEqual([1]);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test('gives everyone who shares it, once each', () => {
    const books = [['2025550141', '+12025550141'], [], ['202-555-0141 x12']];
    expect(find(books, '(202) 555-0141', 'US')).toEqual([0, 2]);
  });

  test('overlooks a missing area code only when nobody has the whole number', () => {
    const books = [['555-0141'], ['(303) 555-0141']];
    expect(find(books, '202-555-0141', 'US')).toEqual([0]);
    expect(find(books, '303-555-0141', 'US')).toEqual([1]);
    expect(find([['345-6701']], '010-2345-6701', 'KR')).toEqual([]);
  });

  test('an incomplete number finds the contact that it was saved to', () => {
    expect(find([['010123567']], '010-123-567', 'KR')).toEqual([0]);
  });
});
