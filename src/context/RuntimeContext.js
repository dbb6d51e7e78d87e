import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the result of `createAppRuntime`. */
export const useRuntime = () => useContext(RuntimeContext);
