import type { Highway } from '@neeljyot/domain/contracts/cng';
import { cityById } from '@neeljyot/domain/geo/cities';
import { inPairs, positionOf, type Line, type Position } from '@neeljyot/domain/geo/line';

// A sketch of Gujarat's highways, drawn from town to town. It is no guide to drive by.

/** Junctions and bends that are not in the list of towns. */
const WAYPOINTS: Record<string, Position> = {
  CTM: [72.636, 22.992],
  Narol: [72.595, 22.965],
  Sarkhej: [72.502, 22.983],
  Thaltej: [72.517, 23.05],
  Naroda: [72.657, 23.07],
  Vatrak: [72.79, 22.85],
  'Nadiad exit': [72.905, 22.722],
  'Anand exit': [73.012, 22.59],
  Mahi: [73.11, 22.47],
  Dumad: [73.19, 22.378],
  Vasad: [73.065, 22.452],
  Por: [73.185, 22.14],
  Kamrej: [72.96, 21.27],
  Palsana: [72.98, 21.08],
  Bagodara: [72.2, 22.64],
  Bamanbor: [71.03, 22.415],
  Tarapur: [72.66, 22.49],
  Vataman: [72.42, 22.53],
  Dholera: [72.19, 22.25],
  Samakhiali: [70.51, 23.31],
  Santalpur: [71.17, 23.76],
  Bhatiya: [69.27, 22.1],
  Madhavpur: [69.98, 21.28],
};

const HIGHWAYS: Partial<Record<Highway, string[]>> = {
  motorway: ['CTM, Vatrak, Nadiad exit, Anand exit, Mahi, Dumad'],
  trunk: [
    'Ahmedabad, Narol, Bareja, Kheda, Nadiad, Anand, Vasad, Dumad, Vadodara',
    'Vadodara, Por, Karjan, Palej, Bharuch, Ankleshwar, Kosamba, Kamrej, Kadodara, Palsana',
    'Palsana, Navsari, Chikhli, Valsad, Pardi, Vapi, Bhilad',
    'Ahmedabad, CTM',
    'Kamrej, Surat',
    'Ahmedabad, Naroda, Prantij, Himmatnagar',
    'Ahmedabad, Sarkhej, Bavla, Bagodara, Limbdi, Sayla, Chotila, Bamanbor, Rajkot',
    'Sarkhej, Thaltej, Adalaj, Gandhinagar',
    'Ahmedabad, Adalaj, Kalol, Mehsana, Unjha, Siddhpur, Palanpur',
    'CTM, Kathlal, Balasinor, Godhra, Limkheda, Dahod',
    'Rajkot, Gondal, Jetpur, Dhoraji, Upleta, Kutiyana, Ranavav, Porbandar',
    'Jetpur, Junagadh, Keshod, Veraval',
    'Bamanbor, Wankaner, Morbi, Maliya, Samakhiali, Bhachau, Gandhidham, Anjar, Bhuj',
    'Palanpur, Deesa, Radhanpur, Santalpur, Samakhiali',
    'Rajkot, Dhrol, Jamnagar, Khambhalia, Bhatiya, Dwarka',
    'Bhatiya, Porbandar, Madhavpur, Mangrol, Veraval, Kodinar, Una, Rajula, Mahuva, Talaja, Bhavnagar',
    'Hazira, Surat, Kadodara, Bardoli, Vyara, Songadh',
  ],
  primary: [
    'Sarkhej, Narol, CTM, Naroda, Gandhinagar',
    'Nadiad, Nadiad exit, Dakor, Godhra',
    'Borsad, Anand, Anand exit, Umreth, Dakor',
    'Vasad, Borsad, Tarapur, Vataman, Bagodara',
    'Kheda, Tarapur, Khambhat',
    'Sarkhej, Dholka, Vataman, Dholera, Bhavnagar',
    'Bagodara, Dhandhuka, Botad, Gadhada, Lathi, Amreli, Savarkundla, Mahuva',
    'Sarkhej, Sanand, Viramgam, Dhrangadhra, Halvad, Maliya',
    'Mehsana, Becharaji, Viramgam, Surendranagar, Limbdi, Dhandhuka',
    'Rajkot, Tankara, Morbi',
    'Rajkot, Jasdan, Babra, Lathi, Sihor, Bhavnagar',
    'Jetpur, Bagasara, Amreli',
    'Anjar, Mundra, Mandvi (Kutch), Bhuj',
    'Radhanpur, Patan, Chanasma, Mehsana, Visnagar, Vijapur, Himmatnagar',
    'Palanpur, Ambaji, Khedbrahma, Idar, Himmatnagar, Modasa, Lunawada, Godhra, Halol, Vadodara',
    'Vadodara, Dabhoi, Bodeli, Chhota Udepur',
    'Ankleshwar, Rajpipla, Ekta Nagar, Dabhoi',
    'Vadodara, Padra, Jambusar, Amod, Bharuch',
    'Surat, Sachin, Navsari',
    'Chikhli, Vansda, Waghai, Saputara',
    'Daman, Vapi, Silvassa',
  ],
};

export function samplePosition(name: string): Position {
  const city = cityById(name);
  const position = city ? positionOf(city) : WAYPOINTS[name];
  if (!position) throw new Error(`The sample map has no ${name}`);
  return position;
}

/** Adds a point between each two, on a curve through their neighbours. The given points stay. */
function rounded(line: Line): Line {
  const curve = inPairs(line).flatMap(([a, b], index): Line => {
    const [before = a, after = b] = [line[index - 1], line[index + 2]];
    const between = (axis: 0 | 1) => (13 * (a[axis] + b[axis]) - before[axis] - after[axis]) / 24;
    return [[between(0), between(1)], b];
  });
  return [...line.slice(0, 1), ...curve];
}

export const SAMPLE_ROADS = JSON.stringify({
  type: 'FeatureCollection',
  attribution: '© Neeljyot',
  features: Object.entries(HIGHWAYS).flatMap(([highway, roads]) =>
    roads.map((towns) => ({
      type: 'Feature',
      properties: { highway },
      geometry: {
        type: 'LineString',
        coordinates: rounded(rounded(rounded(towns.split(', ').map(samplePosition)))),
      },
    })),
  ),
});
