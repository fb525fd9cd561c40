export default function memberOption({ id, name, title }) {
  return { value: id, label: name, hint: title };
}
