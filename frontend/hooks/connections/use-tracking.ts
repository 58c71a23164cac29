import { trackConnection } from '@neeljyot/domain/contracts/connections';
import { MINUTE } from '@neeljyot/domain/dates';
import { useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import {
  forgetApplication,
  isRemembered,
  rememberApplication,
  type KnownApplication,
  type TrackedBy,
} from '@/stores/applications';

export async function lookUp(body: TrackedBy) {
  const application = await call(trackConnection, { body });
  rememberApplication(application);
  return application;
}

/** The phone's copy follows the answer, and goes if the application has been erased. */
async function checkAgain(body: TrackedBy) {
  try {
    const application = await call(trackConnection, { body });
    // A late answer must not bring back what signing out has wiped.
    if (isRemembered(body)) rememberApplication(application);
    return application;
  } catch (error) {
    if (hasCode(error, 'no_such_application')) forgetApplication(body);
    throw error;
  }
}

export const useLookUp = () => useMutation({ mutationFn: lookUp });

export function useLatest({ application, checkedAt }: KnownApplication) {
  const { refNo, mobile } = application;
  return useQuery({
    queryKey: ['user', trackConnection.path, refNo, mobile],
    queryFn: () => checkAgain({ refNo, mobile }),
    initialData: application,
    initialDataUpdatedAt: checkedAt,
    // Look-ups are limited, and an application moves only every few days.
    staleTime: MINUTE,
  });
}
