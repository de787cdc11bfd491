import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export function hashAddresses(addresses: string[]): Promise<string[]> {
  const distinct = new Set(addresses.map((address) => address.trim().toLowerCase()));
  return Promise.all(
    [...distinct].map((address) => digestStringAsync(CryptoDigestAlgorithm.SHA256, address)),
  );
}
