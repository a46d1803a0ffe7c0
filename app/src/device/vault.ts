import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

/** One secret text in the platform's secure store. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
  clear: () => Promise<void>;
}

const service = "org.athletemonitor.app.tokens";

export const vault: Vault = {
  read: async () => {
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : null;
  },
  write: async (text) => {
    // "This device only" keeps the tokens out of backups.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword("tokens", text, { service, accessible });
  },
  clear: async () => {
    await resetGenericPassword({ service });
  },
};
