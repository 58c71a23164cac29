import { areaKey, contactsIn } from '@neeljyot/domain/content';
import type { EmergencyContact } from '@neeljyot/domain/contracts/content';
import { nearestFirst, type Point } from '@neeljyot/domain/geo/point';
import type { Language } from '@neeljyot/domain/language';

/** Farther than this from the middle of every area, the phone is in none of them. */
const AREA_REACH_KM = 75;

export interface Area {
  code: string;
  name: string;
  contacts: EmergencyContact[];
}

/** Every area by name, with its numbers in the reader's language. */
export function areasOf(translations: readonly EmergencyContact[], language: Language): Area[] {
  const areas = new Map<string, Area>();
  for (const contact of contactsIn(translations, language)) {
    const code = areaKey(contact.areaCode);
    const area = areas.get(code) ?? { code, name: contact.areaName, contacts: [] };
    if (contact.language === language) area.name = contact.areaName;
    area.contacts.push(contact);
    areas.set(code, area);
  }
  return [...areas.values()].sort((a, b) => a.name.localeCompare(b.name));
}

function codeNear(areas: Area[], position: Point): string | undefined {
  const centres = areas.flatMap(({ code, contacts }) =>
    contacts.flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : { code, lat, lng })),
  );
  const [nearest] = nearestFirst(centres, position);
  return nearest && nearest.km <= AREA_REACH_KM ? nearest.place.code : undefined;
}

export type AreaReason = 'chosen' | 'account' | 'location';

interface Clues {
  justChosen: string | null;
  ofAccount?: string;
  position?: Point;
  lastChosen: string | null;
}

/** The first clue that points to an area with numbers decides. */
export function findArea(areas: Area[], { justChosen, ofAccount, position, lastChosen }: Clues) {
  const leads: [AreaReason, string | null | undefined][] = [
    ['chosen', justChosen],
    ['account', ofAccount],
    ['location', position && codeNear(areas, position)],
    ['chosen', lastChosen],
  ];
  for (const [reason, lead] of leads) {
    const area = lead && areas.find(({ code }) => code === areaKey(lead));
    if (area) return { ...area, reason };
  }
  return undefined;
}
