import { connection, type Connection } from '@neeljyot/domain/contracts/connections';
import * as z from 'zod';

import { savedStore } from './saved-store';

const knownApplication = z.object({
  application: connection,
  /** When the server last said so, in milliseconds since 1970. */
  checkedAt: z.number(),
});
export type KnownApplication = z.output<typeof knownApplication>;

/** Applications for a connection that were made or tracked on this phone, newest first. */
export const useApplications = savedStore('applications', {
  known: z.array(knownApplication).catch([]),
});

export type TrackedBy = Pick<Connection, 'refNo' | 'mobile'>;

const allBut = ({ refNo, mobile }: TrackedBy) =>
  useApplications
    .getState()
    .known.filter(
      ({ application }) => application.refNo !== refNo || application.mobile !== mobile,
    );

export const isRemembered = (application: TrackedBy) =>
  allBut(application).length < useApplications.getState().known.length;

const madeAt = ({ application }: KnownApplication) => Date.parse(application.createdAt);

export function rememberApplication(application: Connection): void {
  const known = [{ application, checkedAt: Date.now() }, ...allBut(application)];
  useApplications.setState({ known: known.sort((a, b) => madeAt(b) - madeAt(a)) });
}

export function forgetApplication(application: TrackedBy): void {
  useApplications.setState({ known: allBut(application) });
}
