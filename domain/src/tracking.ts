import { toLatinDigits } from './numbers';
import type { ComplaintStatus, ConnectionStatus, RequestStatus } from './vocabulary';

/** How one kind of matter goes from its start to its end. */
export interface Course<Status extends string = string> {
  /** The way through when all goes well. A timeline shows the rest of it as still to come. */
  steps: readonly Status[];
  /** Where the office may take it from each status. One that leads nowhere is an ending. */
  moves: Record<Status, readonly Status[]>;
  /** Statuses that carry the day of a visit. */
  dated?: readonly Status[];
  /** Statuses that the office must give a reason for. */
  explained?: readonly Status[];
}

export const REQUEST_COURSE: Course<RequestStatus> = {
  steps: ['awaiting_payment', 'submitted', 'scheduled', 'completed'],
  moves: {
    // Only its fee submits a request.
    awaiting_payment: ['cancelled'],
    submitted: ['scheduled', 'cancelled'],
    scheduled: ['completed', 'scheduled', 'cancelled'],
    completed: [],
    cancelled: [],
  },
  dated: ['scheduled'],
};

export const COMPLAINT_COURSE: Course<ComplaintStatus> = {
  steps: ['open', 'in_progress', 'resolved', 'closed'],
  moves: {
    open: ['in_progress', 'resolved', 'closed'],
    in_progress: ['resolved', 'closed'],
    resolved: ['closed', 'in_progress'],
    closed: [],
  },
};

export const CONNECTION_COURSE: Course<ConnectionStatus> = {
  steps: ['received', 'survey', 'approved', 'installed'],
  moves: {
    received: ['survey', 'rejected'],
    survey: ['approved', 'survey', 'rejected'],
    approved: ['installed', 'rejected'],
    installed: [],
    rejected: [],
  },
  dated: ['survey'],
  explained: ['rejected'],
};

export const movesFrom = (course: Course, status: string) => course.moves[status] ?? [];

export const hasEnded = (course: Course, status: string) => movesFrom(course, status).length === 0;

export function stepsToCome<Status extends string>(course: Course<Status>, status: Status) {
  return hasEnded(course, status) ? [] : course.steps.slice(course.steps.indexOf(status) + 1);
}

/** "sr 7qk2 m9xd", as someone may type it, becomes "SR-7QK2M9XD". */
export function tidyReference(typed: string): string {
  const bare = toLatinDigits(typed)
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '');
  return `${bare.slice(0, 2)}-${bare.slice(2)}`;
}
