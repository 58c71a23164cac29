import { applyForConnection, trackConnection } from '@neeljyot/domain/contracts/connections';
import type { FastifyRequest } from 'fastify';

import {
  receiveApplication,
  trackApplication,
  viewApplication,
  type Visitor,
} from '../services/connections/applications';
import { Refusal } from '../services/refusal';
import { addressOf, header } from './support/headers';
import type { Router } from './support/mount';

/** A caller that names no device is one device per address. */
const visitorOf = (request: FastifyRequest): Visitor => ({
  device: header(request, 'x-device-id') ?? addressOf(request),
  address: addressOf(request),
});

export const connectionsRouter: Router = ({ route, ctx }) => {
  /** An id opens no application, so "already sent" also says what to track it by. */
  async function sayWhatWasSent(error: unknown): Promise<never> {
    if (error instanceof Refusal && typeof error.details.existingId === 'string') {
      const { refNo, mobile } = await viewApplication(ctx, error.details.existingId);
      throw new Refusal(error.status, error.code, error.text, { refNo, mobile });
    }
    throw error;
  }

  route(applyForConnection, async ({ body, language, once, request }) => {
    const id = await once((tx) =>
      receiveApplication(tx, { ...body, language }, visitorOf(request)),
    ).catch(sayWhatWasSent);
    return viewApplication(ctx, id);
  });

  route(trackConnection, ({ body, request }) => trackApplication(ctx, body, visitorOf(request)));
};
