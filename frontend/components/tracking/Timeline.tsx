import type { IsoDate } from '@neeljyot/domain/dates';
import { hasEnded, stepsToCome, type Course } from '@neeljyot/domain/tracking';

import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import type { Look } from '@/constants/looks';
import { useWords } from '@/hooks/use-words';

import { TimelineStep } from './TimelineStep';

interface Props<Status extends Event, Event extends string> {
  course: Course<Status>;
  status: Status;
  /** It may hold events that are no status, such as a refund. */
  history: readonly { status: Event; at: string; note: string; date: IsoDate | null }[];
  looks: Record<Event, Look>;
  titleOf: (event: Event) => string;
  /** When a step that is still to come will happen. */
  outlookOf: (status: Status) => string;
}

const DONE: Look = { icon: 'checkmark', tone: 'green' };

/** What has happened to a request, a complaint or a connection, and what is still to come. */
export function Timeline<Status extends Event, Event extends string>({
  course,
  status,
  history,
  looks,
  titleOf,
  outlookOf,
}: Props<Status, Event>) {
  const { t, dates } = useWords();
  const coming = stepsToCome(course, status);
  const usualSteps: readonly Event[] = course.steps;
  const current = hasEnded(course, status)
    ? null
    : history.map((entry) => entry.status).lastIndexOf(status);

  return (
    <Card caption={t('updates.timeline.title')}>
      <Stack role="list" aria-label={t('updates.timeline.title')}>
        {history.map((entry, index) => (
          <TimelineStep
            key={index}
            stage={index === current ? 'current' : 'past'}
            look={
              index !== current && usualSteps.includes(entry.status) ? DONE : looks[entry.status]
            }
            title={titleOf(entry.status)}
            when={dates.moment(entry.at)}
            detail={entry.date && t('updates.timeline.forDay', { day: dates.weekday(entry.date) })}
            note={entry.note}
            leadsTo={index < history.length - 1 ? 'past' : coming.length > 0 ? 'coming' : null}
          />
        ))}
        {coming.map((step, index) => (
          <TimelineStep
            key={step}
            stage="coming"
            look={looks[step]}
            title={titleOf(step)}
            when={outlookOf(step)}
            leadsTo={index < coming.length - 1 ? 'coming' : null}
          />
        ))}
      </Stack>
    </Card>
  );
}
