import { complaintKind } from '../complaints/kind';
import { connectionKind } from '../connections/kind';
import { requestKind } from '../requests/kind';
import type { TrackedKind } from './kind';

/** Everything that the office moves from status to status. */
export const TRACKED_KINDS: TrackedKind[] = [requestKind, complaintKind, connectionKind];
