import type { Segment } from '@neeljyot/domain/vocabulary';

import { useAccounts } from '@/hooks/accounts/use-accounts';

/** Whose prices to show first: those of the first linked account, or else a household's. */
export const useOwnSegment = (): Segment => useAccounts().data?.[0]?.segment ?? 'domestic';
