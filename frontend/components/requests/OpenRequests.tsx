import type { Account } from '@neeljyot/domain/contracts/accounts';
import { isOpen } from '@neeljyot/domain/requests';
import { useQuery } from '@tanstack/react-query';

import { requestsQuery } from '@/hooks/requests/use-requests';

import { RequestCard } from './RequestCard';

/** For the Dashboard. Most accounts have none, so it takes no room while it loads. */
export function OpenRequests({ account: { customerNo, role } }: { account: Account }) {
  const isOwner = role === 'owner';
  const { data: requests } = useQuery({ ...requestsQuery(customerNo), enabled: isOwner });
  if (!isOwner) return null;
  return requests
    ?.filter(isOpen)
    .map((request) => <RequestCard key={request.id} request={request} />);
}
