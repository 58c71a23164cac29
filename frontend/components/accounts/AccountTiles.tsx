import type { Account } from '@neeljyot/domain/contracts/accounts';
import { router, type Href } from 'expo-router';

import { Tiles } from '@/components/ui/Tiles';
import type { IconName } from '@/constants/looks';
import { useWords } from '@/hooks/use-words';

interface Place {
  name: 'readings' | 'requests' | 'complaints' | 'history' | 'guests' | 'contacts';
  icon: IconName;
  href: Href;
  isOpenToGuests?: boolean;
}

const placesOf = (customerNo: string): Place[] => [
  { name: 'readings', icon: 'speedometer-outline', href: `/accounts/${customerNo}/reading` },
  { name: 'requests', icon: 'construct-outline', href: `/accounts/${customerNo}/requests` },
  {
    name: 'complaints',
    icon: 'chatbox-ellipses-outline',
    href: `/complaints?customerNo=${customerNo}`,
  },
  {
    name: 'history',
    icon: 'time-outline',
    href: `/accounts/${customerNo}/history`,
    isOpenToGuests: true,
  },
  { name: 'guests', icon: 'people-outline', href: `/accounts/${customerNo}/guests` },
  { name: 'contacts', icon: 'id-card-outline', href: `/accounts/${customerNo}/contacts` },
];

export function AccountTiles({ account: { customerNo, role } }: { account: Account }) {
  const { t } = useWords();
  const tiles = placesOf(customerNo)
    .filter(({ isOpenToGuests }) => role === 'owner' || isOpenToGuests)
    .map(({ name, icon, href }) => ({
      icon,
      label: t(`accounts.tiles.${name}`),
      onPress: () => router.navigate(href),
    }));
  return <Tiles tiles={tiles} />;
}
