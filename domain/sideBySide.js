/** Splits spans into runs in which each one overlaps some earlier one. */
function overlappingRuns(spans) {
  const inOrder = [...spans].sort((a, b) => a.from - b.from || b.to - a.to);
  const runs = [];
  let runEnd = -Infinity;
  for (const span of inOrder) {
    if (span.from >= runEnd) {
      runs.push([]);
    }
    runs.at(-1).push(span);
    runEnd = Math.max(runEnd, span.to);
  }
  return runs;
}

function placeRun(run) {
  const laneEnds = [];
  const placed = run.map(span => {
    const freeLane = laneEnds.findIndex(end => end <= span.from);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = span.to;
    return { ...span, lane };
  });
  return placed.map(span => ({ ...span, laneCount: laneEnds.length }));
}

/** Gives each span a `lane` out of `laneCount`, so that none is drawn over another. */
export function placeSideBySide(spans) {
  return overlappingRuns(spans).flatMap(placeRun);
}
