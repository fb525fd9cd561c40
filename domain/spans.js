// A span is a part of one day, `{ from, to }`, in minutes on the practice's clock.

export const DAY_MINUTES = 24 * 60;
export const WHOLE_DAY = { from: 0, to: DAY_MINUTES };

/** Puts spans in order and joins those that overlap or touch. */
export function joinSpans(spans) {
  const joined = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && from <= last.to) {
      last.to = Math.max(last.to, to);
    } else {
      joined.push({ from, to });
    }
  }
  return joined;
}

export function subtractSpans(spans, removed) {
  return removed.reduce(
    (left, cut) =>
      left
        .flatMap(({ from, to }) => [
          { from, to: Math.min(to, cut.from) },
          { from: Math.max(from, cut.to), to },
        ])
        .filter(({ from, to }) => from < to),
    spans,
  );
}

/** The span that a visit takes on each date: one, or two if it runs past midnight. */
export function spansOfVisit(time, { start, end }) {
  const lastMinute = new Date(end).getTime() - 1;
  const date = time.dateOf(start);
  const lastDate = time.dateOf(lastMinute);
  const from = time.minutesOf(start);
  const to = time.minutesOf(lastMinute) + 1;

  if (lastDate > date) {
    return [
      { date, from, to: DAY_MINUTES },
      { date: lastDate, from: 0, to },
    ];
  }
  // When the clocks go back, a visit can end at an earlier clock time than it began.
  return [{ date, from, to: Math.max(to, from + 1) }];
}
