import { createContext, type ReactNode } from "react";

/** Wraps a sheet's children at the app's root in the providers that a part of the app overrides. */
export const SheetProvidersContext = createContext((children: ReactNode): ReactNode => children);
