export interface Contacts {
  /** Asks for permission, then gives the hash of each address in the phone's contacts. Null when denied. */
  emailHashes: () => Promise<string[] | null>;
}
