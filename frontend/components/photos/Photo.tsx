import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { colours } from '@/constants/colours';
import { radius } from '@/constants/layout';
import { useSentPhoto } from '@/hooks/photos/use-photos';
import { useWords } from '@/hooks/use-words';

export function Photo({ uri }: { uri: string | undefined }) {
  const { t } = useWords();
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel={t('photos.yours')}
      contentFit="contain"
      // A copy in the disk cache would outlive signing out.
      cachePolicy="none"
      style={styles.photo}
    />
  );
}

/** A photo that this user sent earlier. */
export function SentPhoto({ id, customerNo }: { id: string; customerNo: string | null }) {
  const { t } = useWords();
  const { data: uri, isError } = useSentPhoto(id, customerNo);
  if (isError) return <Notice tone="grey" icon="image-outline" body={t('photos.notLoaded')} />;
  return <Photo uri={uri} />;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.control, backgroundColor: colours.tonal },
});
