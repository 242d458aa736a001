import { createContext, type ReactNode } from 'react';

/** App-wide Banner elements, such as Offline and Suspended. Pass several in a fragment. */
export const ScreenBannerContext = createContext<ReactNode>(null);
