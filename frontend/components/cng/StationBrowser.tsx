import type { Station } from '@neeljyot/domain/contracts/cng';
import { positionOf } from '@neeljyot/domain/geo/line';
import { useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Frame, type FrameProps } from '@/components/shell/Frame';
import { useScrollingBody } from '@/components/shell/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import type { Listing } from '@/hooks/cng/listing';
import { useRowFinder } from '@/hooks/cng/use-row-finder';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';

import { openStation, PickedStation } from './StationActions';
import { focusOn, StationMap } from './StationMap';
import { StationRow } from './StationRow';

const MAP_SHARE_OF_SCREEN = 0.27;
/** In heights of ordinary text. On less, the list needs all of the screen. */
const LEAST_ROOM_FOR_MAP = 600;
/** Close enough for the two sides of a road to part. */
const CLUSTER_MARGIN_KM = 0.05;

/** The map shows the whole listing, until a row or a cluster draws it closer. */
function useFocus({ inView }: Listing) {
  const whole = focusOn(inView);
  const [closer, setCloser] = useState({ box: whole.box, within: whole.key, moves: 0 });
  if (closer.within !== whole.key) setCloser({ box: whole.box, within: whole.key, moves: 0 });

  const moveTo = ({ box }: typeof whole) => setCloser({ ...closer, box, moves: closer.moves + 1 });
  return {
    focus: { box: closer.box, key: `${closer.within} ${closer.moves}` },
    closeIn: (stations: Station[], km?: number) => moveTo(focusOn(stations.map(positionOf), km)),
    standBack: () => moveTo(whole),
  };
}

interface Props extends Omit<FrameProps, 'footer'> {
  /** Which view is shown. Each starts at its top, with nothing picked. */
  view: string;
  tabs: ReactNode;
  listing: Listing;
}

/** A map over a list, in which markers and rows pick each other. Children stand above the rows. */
export function StationBrowser({ view, tabs, listing, children, ...frame }: Props) {
  const { t } = useWords();
  const { height, fontScale } = useWindowDimensions();
  const body = useScrollingBody(true);
  const isTyping = useKeyboardShown();
  const canMap = useServices().MapView !== null;
  const [map, setMap] = useState<'shown' | 'hidden' | 'failed'>(
    canMap && height / fontScale >= LEAST_ROOM_FOR_MAP ? 'shown' : 'hidden',
  );
  const hasMap = map === 'shown';

  const { entries } = listing;
  const { focus, closeIn, standBack } = useFocus(listing);
  const { list, scrollToRow, hopTowards } = useRowFinder(entries);
  const [pick, setPick] = useState<{ id: string; view: string } | null>(null);
  const picked =
    hasMap && pick?.view === view
      ? entries.find(({ place }) => place.id === pick.id)?.place
      : undefined;

  const pickMarker = ({ id }: Station) => {
    setPick({ id, view });
    scrollToRow(entries.findIndex(({ place }) => place.id === id));
  };
  const pickRow = (station: Station) => {
    Keyboard.dismiss();
    if (!hasMap || station === picked) return openStation(station);
    setPick({ id: station.id, view });
    closeIn([station]);
  };
  const unpick = () => {
    setPick(null);
    standBack();
  };

  return (
    <Frame {...frame} footer={picked && <PickedStation station={picked} onClose={unpick} />}>
      <Stack gap="sm" style={styles.top}>
        {tabs}
        {hasMap && (
          <View style={isTyping && styles.folded}>
            <StationMap
              listing={listing}
              focus={focus}
              height={Math.round(height * MAP_SHARE_OF_SCREEN)}
              picked={picked}
              onPick={pickMarker}
              onOpenCluster={(stations) => closeIn(stations, CLUSTER_MARGIN_KM)}
              onFail={() => setMap('failed')}
            />
            <View style={styles.corner}>
              <IconButton
                icon="chevron-up"
                label={t('cng.map.hide')}
                onPress={() => setMap('hidden')}
              />
            </View>
          </View>
        )}
      </Stack>
      <FlatList
        key={view}
        ref={list}
        {...body}
        contentContainerStyle={[body.contentContainerStyle, styles.rows]}
        data={entries}
        keyExtractor={({ place, alongKm = 0 }) => `${place.id} ${alongKm}`}
        renderItem={({ item }) => (
          <View style={styles.spaced}>
            <StationRow entry={item} isPicked={item.place === picked} onPress={pickRow} />
          </View>
        )}
        initialNumToRender={6}
        windowSize={7}
        onScrollToIndexFailed={hopTowards}
        ListHeaderComponent={
          <Stack gap="sm" style={styles.spaced}>
            {map === 'failed' && <Notice tone="grey" body={t('cng.map.failed')} />}
            {canMap && !hasMap && (
              <Button
                kind="tonal"
                icon="map-outline"
                label={t('cng.map.show')}
                onPress={() => setMap('shown')}
              />
            )}
            {children}
          </Stack>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
  folded: { height: 0, overflow: 'hidden' },
  // The list measures its rows, and would not count a gap between them.
  rows: { gap: 0 },
  spaced: { paddingBottom: space.sm },
});
