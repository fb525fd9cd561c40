/** What a picker offers: the entries in use, and a retired one only if it is `chosenId`. */
export default function onOffer(entries, chosenId) {
  return entries.filter(({ id, active }) => active || id === chosenId);
}
