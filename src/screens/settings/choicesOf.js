import onOffer from '../../utils/onOffer';

/** Options for a picker that may also be left at `noneLabel`. */
export default function choicesOf(
  entries = [],
  chosenId,
  noneLabel,
  labelOf = entry => entry.name,
) {
  return [
    { value: null, label: noneLabel },
    ...onOffer(entries, chosenId).map(entry => ({
      value: entry.id,
      label: labelOf(entry),
    })),
  ];
}
