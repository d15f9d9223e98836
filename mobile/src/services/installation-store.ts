/** Keeps the server's installation token outside the database, so that deleting records keeps the plan. */
export interface InstallationStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
}
