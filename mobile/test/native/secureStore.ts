export const secureStoreModule = {};

/** Reproduces SecureStoreModule.kt of expo-secure-store. */
export const installSecureStoreDouble = () => {
  const values = new Map<string, string>();
  const secureStore = {isKeystoreAvailable: true};

  const requireKeystore = () => {
    if (!secureStore.isKeystoreAvailable) {
      throw new Error('KeyStoreException');
    }
  };

  Object.assign(secureStoreModule, {
    getValueWithKeyAsync: async (key: string) => {
      requireKeystore();
      return values.get(key) ?? null;
    },
    setValueWithKeyAsync: async (value: string, key: string) => {
      requireKeystore();
      values.set(key, value);
    },
    deleteValueWithKeyAsync: async (key: string) => {
      values.delete(key);
    },
  });
  return secureStore;
};
