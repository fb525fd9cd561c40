export default function pathOf(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
