function wordsFor(value) {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return String(value ?? '');
}

/** An intake answer of any shape as lines to read. A blank one has none. */
export function answerLines(answer) {
  if (Array.isArray(answer)) {
    return answer
      .map(item => answerLines(item).join(', '))
      .filter(Boolean)
      .map(line => `• ${line}`);
  }
  if (answer !== null && typeof answer === 'object') {
    return Object.entries(answer).map(
      ([label, value]) => `${label}: ${wordsFor(value) || 'no answer'}`,
    );
  }
  return [wordsFor(answer)].filter(Boolean);
}
