export const createCrypto = () => ({});
