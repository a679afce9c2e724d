import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";

import { agencySignIn } from "./agencySignIn";
import { appState } from "./appState";
import { connectivity } from "./connectivity";
import { deepLinks } from "./deepLinks";
import { createExternalApps } from "./externalApps";
import { haptics } from "./haptics";

/** Returns the services whose libraries load on every platform that Expo targets. */
export function createPortableServices({ apiUrl }) {
  return {
    apiUrl,
    clock: { now: () => Date.now() },
    createId: () => randomUUID(),
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    connectivity,
    appState,
    agencySignIn,
    ...createExternalApps(Linking),
    deepLinks,
    haptics,
  };
}
