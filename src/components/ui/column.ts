import { createContext } from 'react';

/** The classes that centre and pad a page's content. A list takes them, so that it scrolls edge to edge. */
export const ColumnContext = createContext('px-4');
