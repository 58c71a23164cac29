import { Button } from '@/components/ui/Button';
import { Field, type FieldWords } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { useDraftPhoto, useKeptPhoto } from '@/hooks/photos/use-photos';
import { useWords } from '@/hooks/use-words';

import { CameraButton } from './CameraButton';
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

export function PhotoField(props: Props) {
  const { form, customerNo, value, onChange, isRequired, label, hint, error } = props;
  const { t } = useWords();
  const uri = useKeptPhoto(value, customerNo);
  const { discard } = useDraftPhoto(value);
  const replace = (path: string | null) => {
    onChange(path);
    discard();
  };
  const { state, fromCamera, fromLibrary, allowCamera } = usePhotoPicker(form, customerNo, replace);
  const isDenied = state === 'cameraDenied';
  const isBusy = state === 'working';

  if (isDenied && !isRequired) {
    return <Notice tone="grey" icon="camera-outline" body={t('photos.skipped')} />;
  }
  return (
    <Field label={label} error={state === 'failed' ? t('photos.failed') : error}>
      {uri ? (
        <Stack gap="sm">
          <Photo uri={uri} />
          <Button
            kind="dangerTonal"
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={() => replace(null)}
          />
        </Stack>
      ) : (
        <Stack gap="sm">
          {isDenied ? (
            <Notice tone="orange" icon="camera-outline" body={t('photos.useLibrary')}>
              <Button
                kind="plain"
                icon="settings-outline"
                label={t('photos.allowCamera')}
                onPress={allowCamera}
              />
            </Notice>
          ) : (
            <CameraButton hint={hint} isBusy={isBusy} onPress={fromCamera} />
          )}
          <Button
            kind="tonal"
            icon="images-outline"
            label={t('photos.choose')}
            isDisabled={isBusy}
            onPress={fromLibrary}
          />
        </Stack>
      )}
    </Field>
  );
}
