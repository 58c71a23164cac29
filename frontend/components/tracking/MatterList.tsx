import type { ReactElement } from 'react';

import type { FrameProps } from '@/components/shell/Frame';
import { ListScreen } from '@/components/shell/Screen';
import { Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

interface Props<Matter> extends FrameProps {
  matters: Matter[] | undefined;
  isOpen: (matter: Matter) => boolean;
  cardOf: (matter: Matter) => ReactElement;
}

/** A screen of requests or complaints: those under way, then the past ones. */
export function MatterList<Matter extends { id: string }>({
  matters = [],
  isOpen,
  cardOf,
  ...frame
}: Props<Matter>) {
  const { t } = useWords();
  const open = matters.filter(isOpen);
  const past = matters.filter((matter) => !isOpen(matter));
  return (
    <ListScreen
      {...frame}
      items={[...open, ...past]}
      keyOf={({ id }) => id}
      renderItem={(matter) =>
        matter === open[0] || matter === past[0] ? (
          <Stack gap="sm" style={{ paddingTop: space.sm }}>
            <Caption>{t(matter === open[0] ? 'requests.open' : 'requests.past')}</Caption>
            {cardOf(matter)}
          </Stack>
        ) : (
          cardOf(matter)
        )
      }
    />
  );
}
