import type { InstallationStore } from '../../src/services/installation-store';

export function createFakeInstallationStore(initialToken: string | null = null): InstallationStore {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
  };
}
