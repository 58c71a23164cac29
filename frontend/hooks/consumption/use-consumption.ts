import { listConsumption } from '@neeljyot/domain/contracts/consumption';
import { useQuery } from '@tanstack/react-query';

import { accountScope, apiQuery } from '@/lib/query/api-query';

export const consumptionQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), listConsumption, { params: { customerNo } });

export const useConsumption = (customerNo: string) => useQuery(consumptionQuery(customerNo));
