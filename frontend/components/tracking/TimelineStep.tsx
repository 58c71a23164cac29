import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colours, tones } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import type { Look } from '@/constants/looks';
import { useWords } from '@/hooks/use-words';

interface Props {
  stage: 'past' | 'current' | 'coming';
  look: Look;
  title: string;
  when: string;
  detail?: string | null;
  note?: string;
  /** The step under this one, which colours the rail between them. */
  leadsTo: 'past' | 'coming' | null;
}

function Marker({ stage, look }: Pick<Props, 'stage' | 'look'>) {
  if (stage === 'coming') return <View style={[styles.marker, styles.ring]} />;
  const paint = stage === 'current' ? styles.current : { backgroundColor: tones[look.tone].text };
  return (
    <View style={[styles.marker, paint]}>
      <Icon name={look.icon} size={16} colour="onBrand" />
    </View>
  );
}

export function TimelineStep({ stage, look, title, when, detail, note, leadsTo }: Props) {
  const { t } = useWords();
  const spoken = [t(`updates.timeline.stage.${stage}`, { title }), detail, when, note];
  return (
    <Inline
      accessible
      role="listitem"
      aria-label={spoken.filter(Boolean).join('. ')}
      style={styles.step}
    >
      <View style={styles.track}>
        <Marker stage={stage} look={look} />
        {leadsTo && (
          <View
            style={[
              styles.rail,
              leadsTo === 'past' && { backgroundColor: tones[look.tone].border },
            ]}
          />
        )}
      </View>
      <Stack fills style={[styles.words, leadsTo && styles.spaced]}>
        <Text variant="strong" colour={stage === 'coming' ? 'secondary' : 'text'}>
          {title}
        </Text>
        {detail ? <Text>{detail}</Text> : null}
        <Text variant="small" colour="secondary">
          {when}
        </Text>
        {note ? (
          <View style={styles.note}>
            <Text>{note}</Text>
          </View>
        ) : null}
      </Stack>
    </Inline>
  );
}

const MARKER_SIZE = 28;

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  ring: { borderWidth: 2, borderColor: colours.rail },
  current: { backgroundColor: colours.brand, boxShadow: `0 0 0 4px ${colours.brandTint}` },
  rail: { flex: 1, width: 2, backgroundColor: colours.border },
  words: { paddingTop: 2 },
  spaced: { paddingBottom: space.lg },
  note: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.inset,
  },
});
