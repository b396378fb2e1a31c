import * as SecureStore from "expo-secure-store";

/** Not copied to another phone by a backup, and readable when a push wakes the app. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Short texts, kept in the Keychain or the Keystore. */
export const secrets = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS),

  write: (key: string, text: string | null): Promise<void> =>
    text === null ? SecureStore.deleteItemAsync(key, OPTIONS) : SecureStore.setItemAsync(key, text, OPTIONS),

  /** Tells of another browser tab's write. A phone has no second tab. */
  watch(_key: string, _onWrite: () => void): void {},
};
