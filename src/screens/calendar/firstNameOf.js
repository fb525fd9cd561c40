/** A name short enough for a column. A title such as "Dr." is passed over. */
export default function firstNameOf(name) {
  return name.split(' ').find(word => !/\.$|^dr$/i.test(word)) ?? name;
}
