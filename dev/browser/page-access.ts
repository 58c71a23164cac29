import { BackHandler } from 'react-native';

import { usePreferences } from '@/stores/preferences';

function nameTheLanguage() {
  document.documentElement.lang = usePreferences.getState().language;
}

/** A phone keeps focus off a screen that is covered. A browser needs `inert` for that. */
function keepFocusInFront(changes: MutationRecord[]) {
  for (const { target } of changes)
    if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
}

/** Escape stands in for Android's back button. As there, the latest listener is asked first. */
function goBackOnEscape() {
  const listeners = new Set<() => unknown>();
  BackHandler.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
  addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') [...listeners].reverse().some((listener) => listener());
  });
}

/** What a screen reader and a keyboard need of the page around the app. */
export function makePageAccessible() {
  nameTheLanguage();
  usePreferences.subscribe(nameTheLanguage);
  new MutationObserver(keepFocusInFront).observe(document.body, {
    subtree: true,
    attributeFilter: ['aria-hidden'],
  });
  goBackOnEscape();
}
