/** Options for a picker: `noneLabel`, what is in use, and a retired entry only if it is `chosenId`. */
export default function choicesOf(
  entries = [],
  chosenId,
  noneLabel,
  labelOf = entry => entry.name,
) {
  const offered = entries.filter(
    entry => entry.active || entry.id === chosenId,
  );
  return [
    { value: null, label: noneLabel },
    ...offered.map(entry => ({ value: entry.id, label: labelOf(entry) })),
  ];
}
