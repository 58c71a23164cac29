import { everyStation } from '../../services/cng/stations';
import { report } from '../report';

export const stationsReport = report({
  name: 'stations',
  about: 'CNG stations, withdrawn ones too',
  columns: ['id', 'name', 'lat', 'lng', 'address', 'hours', 'status', 'withdrawnAt'],
  rows: everyStation,
});
