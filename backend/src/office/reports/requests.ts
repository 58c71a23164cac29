import { hasEnded, REQUEST_COURSE } from '@neeljyot/domain/tracking';
import { REQUEST_STATUSES, type RequestStatus } from '@neeljyot/domain/vocabulary';
import { Option } from 'commander';

import { requestsIn } from '../../services/requests/register';
import * as cell from '../../services/tables/cells';
import { parsedAs } from '../command';
import { report } from '../report';

const OPEN = REQUEST_STATUSES.filter((status) => !hasEnded(REQUEST_COURSE, status));

export const requestsReport = report({
  name: 'requests',
  about: 'open service requests, soonest day first',
  columns: [
    'reference',
    'status',
    'type',
    'preferredDate',
    'visitDate',
    'customerNo',
    'name',
    'mobile',
    'areaCode',
    'address',
    'fee',
    'createdAt',
    'note',
  ],
  options: [
    new Option('--status <status>', 'only those in this status').argParser(
      parsedAs(cell.oneOf(REQUEST_STATUSES)),
    ),
    new Option('--all', 'also those that have ended').conflicts('status'),
  ],
  rows: (ctx, { status, all }: { status?: RequestStatus; all?: boolean }) =>
    requestsIn(ctx, status ? [status] : all ? REQUEST_STATUSES : OPEN),
});
