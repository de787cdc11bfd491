import { StorageError } from '@rackmates/mobile/src/storage/StorageError';
import type { Phone } from '../../support/phone';

interface Claim {
  phone: Phone;
  value: unknown;
  isStored: boolean;
}

/**
 * What the lifter did, kept apart from the code under test. An act binds the outcome only once its phone has
 * stored it. Until then a kill may undo it, so the outcome may or may not show it.
 */
export function createLedger() {
  const claims = new Map<string, Claim[]>();

  return {
    /** Call it as the phone is told, with what the phone makes of it. */
    claim(phone: Phone, facts: Record<string, unknown>, taken: Promise<unknown> = Promise.resolve()) {
      const { dispatch } = phone;
      const stored = taken.then(
        () => dispatch((_dispatch, _getState, { saved }) => saved()),
        (error) => {
          if (!(error instanceof StorageError)) throw error;
          return false;
        },
      );
      for (const [subject, value] of Object.entries(facts)) {
        const claim = { phone, value, isStored: false };
        claims.set(subject, [...(claims.get(subject) ?? []), claim]);
        void stored.then((isStored) => (claim.isStored = isStored));
      }
    },

    subjects: () => [...claims.keys()],

    claimsOn: (subject: string) => claims.get(subject) ?? [],

    /** Any phone's last word may have arrived last, but no phone's earlier word may outlast its later one. */
    allowedValues(subject: string): unknown[] {
      const all = claims.get(subject) ?? [];
      const isOverruled = (claim: Claim, place: number) =>
        all.slice(place + 1).some((later) => later.isStored && later.phone === claim.phone);
      const standing = all.filter((claim, place) => !isOverruled(claim, place)).map(({ value }) => value);
      return all.some(({ isStored }) => isStored) ? standing : [...standing, undefined];
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
