/** Opens the browser's file dialog. Resolves to `{ name, bytes }` for each file. */
export const selectFiles = async inputProperties => {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...inputProperties });

  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files, async file => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
};
