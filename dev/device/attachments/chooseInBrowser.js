export default async function chooseInBrowser(accept) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: true });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    [...input.files].map(async file => ({
      name: file.name,
      bytes: await file.arrayBuffer(),
    })),
  );
}
