import { hasEnded, type Course } from '@neeljyot/domain/tracking';
import { router, type Href } from 'expo-router';
import type { ComponentProps } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon, LeadingBadge } from '@/components/ui/Icon';
import { Inline, Stack, Wrap } from '@/components/ui/Layout';
import { Notches } from '@/components/ui/Notches';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/looks';

interface Props {
  href: Href;
  icon: IconName;
  title: string;
  line: string;
  pill: ComponentProps<typeof Pill>;
  reference?: string;
  progress?: { course: Course; status: string };
}

/** A request, a complaint or an application, as a list shows it. */
export function MatterCard({ href, icon, title, line, pill, reference, progress }: Props) {
  return (
    <Touchable onPress={() => router.navigate(href)}>
      <Card>
        <Inline>
          <LeadingBadge name={icon} />
          <Stack fills>
            <Text variant="strong">{title}</Text>
            <Text variant="small" colour="secondary">
              {line}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={20} colour="secondary" />
        </Inline>
        {progress && !hasEnded(progress.course, progress.status) && (
          <Notches
            filled={progress.course.steps.indexOf(progress.status) + 1}
            of={progress.course.steps.length}
          />
        )}
        <Wrap spread>
          <Pill {...pill} />
          <Text variant="small" colour="secondary">
            {reference}
          </Text>
        </Wrap>
      </Card>
    </Touchable>
  );
}
