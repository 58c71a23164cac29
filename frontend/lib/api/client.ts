import { errorBody } from '@neeljyot/domain/contracts/errors';
import type { Contract, RequestOf, ResponseOf } from '@neeljyot/domain/contracts/route';
import type { AxiosResponse } from 'axios';
import { t } from 'i18next';

import { showError } from '@/lib/toast';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { endSession, useSession } from '@/stores/session';

import { ApiError, offlineError } from './errors';
import { http } from './http';

let baseURL = '';

export function setApiUrl(url: string): void {
  baseURL = url;
}

interface Parts {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

type Request<C extends Contract> = RequestOf<C> & Pick<Parts, 'idempotencyKey'>;

function errorFrom({ status, data }: AxiosResponse<unknown>): ApiError {
  try {
    const json: unknown =
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return new ApiError(status, errorBody.parse(json));
  } catch {
    // Not our server's words: a proxy, or a hotel's sign-in page, answered in its place.
    return offlineError();
  }
}

async function send(contract: Contract, { params = {}, query, body, idempotencyKey }: Parts) {
  const { token } = useSession.getState();
  const { language, deviceId } = usePreferences.getState();
  const response = await http
    .request<unknown>({
      baseURL,
      method: contract.method,
      url: contract.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: query,
      // Without a body, axios would label a POST as a form.
      data: contract.method === 'GET' ? undefined : (contract.body?.encode(body) ?? {}),
      responseType: contract.response ? 'json' : 'arraybuffer',
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body instanceof Uint8Array ? 'application/octet-stream' : undefined,
        'Accept-Language': language,
        'X-Device-Id': deviceId,
        'Idempotency-Key': idempotencyKey,
      },
    })
    .catch(() => null);

  const error = response ? response.status !== 200 && errorFrom(response) : offlineError();
  useConnection.setState({ serverAnswers: !error || error.status !== 0 });

  // An answer to a user who has since signed out must not reach the next user's cache.
  if (contract.access !== 'public' && useSession.getState().token !== token) {
    throw new ApiError(0, { code: 'session_changed', message: t('common.unexpected') });
  }
  if (!error) return response?.data;
  if (error.status === 401) {
    endSession();
    // The call may be one that nobody was watching.
    showError(error.message);
  }
  throw error;
}

/** Calls a route by its contract, and parses the answer at this edge. */
export async function call<C extends Contract>(contract: C, request: Request<C>) {
  return contract.response?.parse(await send(contract, request)) as ResponseOf<C>;
}

/** Calls a route whose answer is a file. */
export async function download<C extends Contract>(contract: C, request: Request<C>) {
  return new Uint8Array((await send(contract, request)) as ArrayBuffer);
}

export async function isServerHealthy(): Promise<boolean> {
  const response = await http.get('/health', { baseURL }).catch(() => null);
  return response?.status === 200;
}
