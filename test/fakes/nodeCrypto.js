import { randomUUID } from 'node:crypto';

export const createNodeCrypto = () => ({ randomUUID });
