import type { Station } from '@neeljyot/domain/contracts/cng';
import type { StationStatus } from '@neeljyot/domain/vocabulary';

import { samplePosition } from './roads';

const KM_IN_A_DEGREE = { east: 103, north: 111 };
const HOURS = ['24 hours', '5 am – 11 pm', '24 hours', '6 am – 10 pm'];

type Row = [
  name: string,
  address: string,
  near: string,
  eastKm: number,
  northKm: number,
  status?: StationStatus,
];

// Invented stations, at a few kilometres from real places.
const ROWS: Row[] = [
  ['Ashram Road CNG', 'Ashram Road, Ahmedabad', 'Ahmedabad', -1.5, 0.6],
  ['Maninagar CNG', 'Kankaria Road, Ahmedabad', 'Ahmedabad', 1.6, -2.4],
  ['Thaltej Auto Gas', 'SG Highway, Ahmedabad', 'Thaltej', 0.1, 0.3],
  ['Bopal CNG Point', 'Bopal Road, Ahmedabad', 'Thaltej', -5, -1.8, 'maintenance'],
  ['Sarkhej Mother Station', 'Sarkhej Circle, Ahmedabad', 'Sarkhej', -0.2, -0.3],
  ['Naroda CNG', 'Naroda Patiya, Ahmedabad', 'Naroda', 0.2, 0.2],
  ['Narol Highway Fuels', 'Narol Circle, Ahmedabad', 'Narol', 0.1, -1],
  ['Expressway Gate CNG', 'CTM Cross Road, Ahmedabad', 'CTM', -0.3, 0.3],
  ['Adalaj CNG', 'Mehsana Highway, Adalaj', 'Adalaj', 0.1, -0.5],
  ['Capital Auto Gas', 'Sector 21, Gandhinagar', 'Gandhinagar', -0.8, 0.5],
  ['Vatrak Fuels', 'NH 48, Kheda', 'Kheda', 0.4, 0],
  ['Santram CNG', 'College Road, Nadiad', 'Nadiad', -0.4, -0.5],
  ['Charotar Auto Gas', 'NH 48, Anand', 'Anand', 0.5, 0],
  ['Vidyanagar CNG', 'Karamsad Road, Anand', 'Anand', -5, -1.8],
  ['Mahisagar Fuels', 'Near the toll plaza, Vasad', 'Vasad', -0.6, 0.2, 'closed'],
  ['Dumad Chokdi CNG', 'Dumad Chokdi, Vadodara', 'Dumad', 0.3, -0.6],
  ['Sayaji CNG', 'Karelibaug, Vadodara', 'Vadodara', 0.5, 1.6],
  ['Gotri Auto Gas', 'Gotri Road, Vadodara', 'Vadodara', -6.5, 1.8],
  ['Makarpura CNG', 'Makarpura GIDC, Vadodara', 'Vadodara', -0.6, -6],
  ['Karjan Highway Fuels', 'NH 48, Karjan', 'Karjan', 0.2, 0.2],
  ['Palej CNG', 'NH 48, Palej', 'Palej', 0.1, 0, 'maintenance'],
  ['Narmada Auto Gas', 'Zadeshwar Road, Bharuch', 'Bharuch', 1.2, 1.2],
  ['Ankleshwar GIDC CNG', 'Valia Chokdi, Ankleshwar', 'Ankleshwar', 0.6, -1],
  ['Kosamba CNG', 'NH 48, Kosamba', 'Kosamba', 0.1, 0.4],
  ['Kamrej Mother Station', 'Kamrej Char Rasta, Surat', 'Kamrej', 0.1, 0.5],
  ['Varachha CNG', 'Varachha Main Road, Surat', 'Surat', 3.5, 2],
  ['Adajan CNG', 'Anand Mahal Road, Surat', 'Surat', -3.8, 0.1],
  ['Vesu Auto Gas', 'VIP Road, Surat', 'Surat', -6, -6],
  ['Udhna CNG Point', 'Udhna Darwaja, Surat', 'Surat', 0.6, -1.5, 'closed'],
  ['Sardar CNG', 'Surat Road, Bardoli', 'Bardoli', -1, 0.3],
  ['Purna Auto Gas', 'Grid Road, Navsari', 'Navsari', 0.8, 0.3],
  ['Chikhli Highway Fuels', 'NH 48, Chikhli', 'Chikhli', 0.1, 0.2],
  ['Tithal Road CNG', 'Tithal Road, Valsad', 'Valsad', -1.4, 0],
  ['Damanganga CNG', 'GIDC Char Rasta, Vapi', 'Vapi', 0.6, 0.9],
  ['Bavla CNG', 'NH 47, Bavla', 'Bavla', 0.2, 0],
  ['Bhal Highway Fuels', 'NH 47, Bagodara', 'Bagodara', 0.3, 0.3],
  ['Limbdi Auto Gas', 'NH 47, Limbdi', 'Limbdi', 0.6, 0.2],
  ['Sayla CNG', 'NH 47, Sayla', 'Sayla', 0, 0.2, 'maintenance'],
  ['Chamunda CNG', 'NH 47, Chotila', 'Chotila', 0.4, 0],
  ['Greenland CNG', 'Kuvadva Road, Rajkot', 'Rajkot', 2.6, 2.4],
  ['Kalavad Road Auto Gas', 'Kalavad Road, Rajkot', 'Rajkot', -4, -1.4],
  ['Gondal CNG', 'NH 27, Gondal', 'Gondal', 0.2, 0.6],
  ['Girnar Auto Gas', 'Rajkot Road, Junagadh', 'Junagadh', 0.5, 1],
  ['Somnath CNG', 'Bypass Road, Veraval', 'Veraval', 0.3, 0.9],
  ['Sudama CNG', 'Rajkot Highway, Porbandar', 'Porbandar', 1.2, 0.6],
  ['Halar Auto Gas', 'Rajkot Road, Jamnagar', 'Jamnagar', 1.5, 0.6],
  ['Machchhu CNG', 'NH 27, Morbi', 'Morbi', 0.4, -0.4],
  ['Kandla Road CNG', 'Kandla Road, Gandhidham', 'Gandhidham', 0.5, 0.2],
  ['Hamirsar Auto Gas', 'Madhapar Road, Bhuj', 'Bhuj', 1.4, -0.6],
  ['Gohilwad CNG', 'Chitra, Bhavnagar', 'Bhavnagar', -1.5, 0.2],
  ['Amreli CNG', 'Lathi Road, Amreli', 'Amreli', 0.6, 0.8],
  ['Sanand Auto Gas', 'Viramgam Highway, Sanand', 'Sanand', -0.8, 0.2],
  ['Kalol CNG', 'Mehsana Highway, Kalol', 'Kalol', 0.2, 0],
  ['Modhera Road CNG', 'Modhera Circle, Mehsana', 'Mehsana', -0.7, -0.4],
  ['Banas Auto Gas', 'Abu Highway, Palanpur', 'Palanpur', 0.2, 0.8],
  ['Sabar CNG', 'Motipura, Himmatnagar', 'Himmatnagar', -0.4, -0.8],
  ['Pavagadh CNG', 'Vadodara Road, Halol', 'Halol', -0.6, -0.4],
  ['Panchmahal Auto Gas', 'Dahod Road, Godhra', 'Godhra', 1, 0.1],
];

export const SAMPLE_STATIONS = ROWS.map(
  ([name, address, near, eastKm, northKm, status = 'open'], index): Station => {
    const [lng, lat] = samplePosition(near);
    return {
      id: `CNG-${101 + index}`,
      name,
      lat: lat + northKm / KM_IN_A_DEGREE.north,
      lng: lng + eastKm / KM_IN_A_DEGREE.east,
      address,
      hours: HOURS[index % HOURS.length] ?? '',
      status,
    };
  },
);
