import { Button, ButtonRow } from '@/components/ui/Button';
import { Field, type FieldWords } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { useDraftPhoto, useKeptPhoto } from '@/hooks/photos/use-photos';
import { useWords } from '@/hooks/use-words';

import { Photo } from './Photo';

interface Props extends FieldWords {
  /** The name and account of the draft that holds the value. */
  form: string;
  customerNo: string | null;
  /** The path of a file, never the photo itself: a draft must stay small. */
  value: string | null;
  onChange: (path: string | null) => void;
  isRequired?: boolean;
}

export function PhotoField({ form, customerNo, value, onChange, isRequired, ...words }: Props) {
  const { t } = useWords();
  const uri = useKeptPhoto(value, customerNo);
  const { discard } = useDraftPhoto(value);
  const replace = (path: string | null) => {
    onChange(path);
    discard();
  };
  const { state, fromCamera, fromLibrary, allowCamera } = usePhotoPicker(form, customerNo, replace);
  const isDenied = state === 'cameraDenied';

  if (isDenied && !isRequired) {
    return <Notice tone="grey" icon="camera-outline" body={t('photos.skipped')} />;
  }
  return (
    <Field {...words} error={state === 'failed' ? t('photos.failed') : words.error}>
      <Stack gap="sm">
        {isDenied && <Notice tone="orange" icon="camera-outline" body={t('photos.useLibrary')} />}
        {uri ? (
          <>
            <Photo uri={uri} />
            <Button
              kind="dangerTonal"
              icon="trash-outline"
              label={t('photos.remove')}
              onPress={() => replace(null)}
            />
          </>
        ) : state === 'working' ? (
          <Button kind="tonal" isBusy label={t('photos.working')} onPress={fromCamera} />
        ) : (
          <ButtonRow>
            <Button
              kind="tonal"
              icon={isDenied ? 'settings-outline' : 'camera-outline'}
              label={isDenied ? t('photos.allowCamera') : t('photos.take')}
              onPress={isDenied ? allowCamera : fromCamera}
            />
            <Button
              kind="tonal"
              icon="images-outline"
              label={t('photos.choose')}
              onPress={fromLibrary}
            />
          </ButtonRow>
        )}
      </Stack>
    </Field>
  );
}
