import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDraft } from '@/hooks/use-draft';
import { useServices } from '@/hooks/use-services';
import { keepPhoto } from '@/lib/photos';

type Picked = Awaited<ReturnType<typeof getPendingResultAsync>>;

/** Gets a photo from the camera or the library, and hands `onKept` the path of its file. */
export function usePhotoPicker(
  form: string,
  customerNo: string | null,
  onKept: (path: string) => void,
) {
  const { files } = useServices();
  const [state, setState] = useState<'ready' | 'working' | 'failed' | 'cameraDenied'>('ready');
  // Android may kill the app while the camera is open. This remembers which form was waiting.
  const waiting = useDraft(`${form}-photo`, customerNo, {});

  async function keep(result: Picked) {
    if (result && 'code' in result) throw new Error(result.code);
    const picked = result?.assets?.[0];
    if (!picked) return;
    setState('working');
    onKept(await keepPhoto(files, customerNo, picked));
    setState('ready');
  }

  function pickWith(launch: () => Promise<Picked>) {
    waiting.change({});
    launch()
      .then(keep)
      .catch(() => setState('failed'))
      .finally(waiting.discard);
  }

  async function openCamera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (granted) return launchCameraAsync();
    setState('cameraDenied');
    return null;
  }

  const resume = useEffectEvent(() => {
    if (waiting.isSaved) pickWith(getPendingResultAsync);
  });
  useEffect(() => resume(), []);

  return {
    state,
    fromCamera: () => pickWith(openCamera),
    fromLibrary: () => pickWith(launchImageLibraryAsync),
    allowCamera: () => void openSettings().then(() => setState('ready')),
  };
}
