import { createContext } from 'react';

/** Holds the result of createRuntime. */
export default createContext(null);
