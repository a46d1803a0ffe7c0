import { createContext } from "react";

/** By athlete, a text that changes whenever their card may have moved. A list of cards gives it. */
export const PlacesContext = createContext<ReadonlyMap<string, string>>(new Map());
