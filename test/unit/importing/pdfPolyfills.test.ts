test("null options reach Expo's structuredClone as undefined", async () => {
  const cloneValue = jest.fn();
  globalThis.structuredClone = cloneValue;
  await import('../../../src/importing/readers/pdfPolyfills');

  structuredClone('value', null);

  expect(cloneValue).toHaveBeenLastCalledWith('value', undefined);
});
