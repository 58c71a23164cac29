import { SECOND } from '@neeljyot/domain/dates';
import { useEffect, useState } from 'react';

/** Seconds left, by the clock: timers stop while the user is away reading their messages. */
export function useCountdown(seconds: number) {
  const [left, setLeft] = useState(seconds);
  const [round, setRound] = useState(0);

  useEffect(() => {
    const end = Date.now() + seconds * SECOND;
    const timer = setInterval(
      () => setLeft(Math.max(0, Math.round((end - Date.now()) / SECOND))),
      SECOND,
    );
    return () => clearInterval(timer);
  }, [seconds, round]);

  const restart = () => {
    setLeft(seconds);
    setRound(round + 1);
  };
  return { left, restart };
}
