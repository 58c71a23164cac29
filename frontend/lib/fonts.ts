import Ionicons from '@expo/vector-icons/Ionicons';
import { splitByScript, type Script } from '@neeljyot/domain/scripts';
import { loadAsync, type FontSource } from 'expo-font';

import { FACES, FONT_FILES } from '@/constants/type';

// The system's fonts are better than no app.
const load = (files: Record<string, FontSource>) => loadAsync(files).catch(() => undefined);

function loadFace(script: Script) {
  const { regular, bold, heavy } = FACES[script];
  return load(Object.fromEntries([regular, bold, heavy].map((name) => [name, FONT_FILES[name]])));
}

/** Every screen has icons and Latin digits, whatever its language. */
export const loadBasicFonts = () => Promise.all([load(Ionicons.font), loadFace('latin')]);

export function loadFontsFor(text: string) {
  const scripts = new Set(splitByScript(text).map(({ script }) => script));
  return Promise.all([...scripts].map(loadFace));
}

export const loadAllFonts = () => load(FONT_FILES);
