import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** @returns {import("../gateways/createServices").Services} The services that App received. */
export function useServices() {
  return useContext(ServicesContext);
}
