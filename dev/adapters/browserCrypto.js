export const createBrowserCrypto = () => ({
  randomUUID: () => crypto.randomUUID(),
});
