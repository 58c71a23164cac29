export type Script = 'latin' | 'gujarati' | 'devanagari';

export interface ScriptRun {
  script: Script;
  text: string;
}

// Joiners belong to the word they shape. Spaces stay in a run, so a sentence is one run.
const INDIC_RUN =
  /([\u0A80-\u0AFF](?:[\u0A80-\u0AFF ]|\u200C|\u200D)*|[\u0900-\u097F](?:[\u0900-\u097F ]|\u200C|\u200D)*)/;

function scriptOf(run: string): Script {
  if (/^[\u0A80-\u0AFF]/.test(run)) return 'gujarati';
  return /^[\u0900-\u097F]/.test(run) ? 'devanagari' : 'latin';
}

/** No one font covers our three scripts, so screens and PDFs set each run in its own. */
export function splitByScript(text: string): ScriptRun[] {
  return text
    .split(INDIC_RUN)
    .filter(Boolean)
    .map((run) => ({ script: scriptOf(run), text: run }));
}
