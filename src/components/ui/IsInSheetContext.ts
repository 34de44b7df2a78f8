import { createContext } from 'react';

/** True inside a sheet, where a field must report its focus so that the sheet avoids the keyboard. */
export const IsInSheetContext = createContext(false);
