import { useDigests } from '../../hooks/data/digests';
import { usePremium } from '../../hooks/premium/usePremium';
import { useAllTime } from '../../hooks/progress/useAllTime';

/** Prefetches the digests of all unlocked history, so a period change does not wait for storage. */
export function DigestPrefetch() {
  const { from, to } = useAllTime();
  useDigests({ from: usePremium().firstOpenDay ?? from, to });
  return null;
}
