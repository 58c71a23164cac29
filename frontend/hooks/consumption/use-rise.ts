import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

const RISE = { toValue: 1, duration: 360, easing: Easing.out(Easing.cubic), useNativeDriver: true };

/** Runs from 0 to 1 each time that `subject` changes, off the JavaScript thread. */
export function useRise(subject: string): Animated.Value {
  const [progress] = useState(() => new Animated.Value(1));
  const isStill = useReducedMotion();
  const shown = useRef(subject);

  useLayoutEffect(() => {
    if (shown.current === subject) return;
    shown.current = subject;
    if (isStill) return;
    progress.setValue(0);
    Animated.timing(progress, RISE).start();
  }, [subject, isStill, progress]);

  return progress;
}
