import type { Account } from '@neeljyot/domain/contracts/accounts';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AccountCard } from '@/components/accounts/AccountCard';
import { Header } from '@/components/shell/Header';
import { colours } from '@/constants/colours';
import { space, TARGET, WIDEST_CONTENT } from '@/constants/layout';
import { useHomeHeading } from '@/hooks/accounts/use-home-heading';

const CARDS_IN_SIGHT = 4;

/**
 * The top of Home, drawn from the saved dues before the router, which is slow to start.
 * Nothing in it may need the router. It is only a picture: Home takes its place, pixel for pixel.
 */
export function FirstLook({ accounts, onDrawn }: { accounts: Account[]; onDrawn: () => void }) {
  const heading = useHomeHeading(accounts);
  useEffect(() => {
    // A frame's callback runs just before it is drawn, and a timer set there just after.
    requestAnimationFrame(() => setTimeout(onDrawn));
  }, [onDrawn]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.page]}>
      <View style={[styles.column, { paddingTop: initialWindowMetrics?.insets.top }]}>
        <Header isTabRoot {...heading} action={<View style={styles.roomForBell} />} />
        <View style={styles.cards}>
          {accounts.slice(0, CARDS_IN_SIGHT).map((account) => (
            <AccountCard key={account.customerNo} account={account} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', backgroundColor: colours.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: WIDEST_CONTENT, pointerEvents: 'none' },
  roomForBell: { width: TARGET, height: TARGET },
  cards: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
});
