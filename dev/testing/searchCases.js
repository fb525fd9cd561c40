export const SEARCHED_CLIENTS = [
  { firstName: 'Maëlle', lastName: 'Côté', phone: '(416) 555-0142' },
  { firstName: 'Mael', lastName: 'Cotter', phone: '+1 647 555 0199' },
  { firstName: 'Łukasz', lastName: 'O’Brien', email: 'l-ob@example.com' },
  { firstName: 'Ana Lucía', lastName: 'Reyes-Whitford', phone: '905.555.0142' },
];

/** Each query, with the last names that it finds online and offline alike. */
export const SEARCH_CASES = [
  ['cote', ['Côté']],
  ['CÔTÉ', ['Côté']],
  ['cote maelle', ['Côté']],
  ['Côté, Maëlle', ['Côté']],
  ['M. Côté', ['Côté']],
  ['4165550142', ['Côté']],
  ['+1 416-555-0142', ['Côté']],
  ['1-416-555-0142', ['Côté']],
  ['416/555-0142', ['Côté']],
  ['\u202a+1 (416) 555\u20110142\u202c', ['Côté']],
  ['(647) 555-0199', ['Cotter']],
  ['mael', ['Côté', 'Cotter']],
  ['lucia', ['Reyes-Whitford']],
  ['reyes whitford', ['Reyes-Whitford']],
  ['reyeswhitford', ['Reyes-Whitford']],
  ['Ana Lucia Whitford', ['Reyes-Whitford']],
  ['0142', ['Côté', 'Reyes-Whitford']],
  ["lukasz o'brien", ['O’Brien']],
  ['obrien', ['O’Brien']],
  [' L-OB@Example.com ', ['O’Brien']],
  ['%', []],
  ['c_te', []],
  ['\\', []],
];
