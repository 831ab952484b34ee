import { createContext } from 'react';

/** The space, in dp, that scrolling content leaves after its last item. */
export const BottomPaddingContext = createContext(0);

/** True inside a `ScreenList`, whose items have no gap between them. */
export const ScreenListContext = createContext(false);
