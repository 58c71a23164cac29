import { STATION_STATUSES } from '@neeljyot/domain/vocabulary';

import { feedChanged } from '../feeds';
import * as cell from '../tables/cells';
import { latitude, longitude } from '../tables/coordinates';
import { tableImport } from './table-import';
import { upsert } from './upsert';

// What the file leaves empty stays as it was: a list of new positions reopens no closed station.
const save = upsert(`
  insert into stations as s (id, name, lat, lng, address, hours, status)
  select id, given.name, given.lat, given.lng, coalesce(given.address, known.address, ''),
    coalesce(given.hours, known.hours, ''), coalesce(given.status, known.status, 'open')
  from staged given left join stations known using (id) where line between $1 and $2
  on conflict (id) do update set
    name = excluded.name, lat = excluded.lat, lng = excluded.lng,
    address = excluded.address, hours = excluded.hours, status = excluded.status
  where (s.name, s.lat, s.lng, s.address, s.hours, s.status) is distinct from (
    excluded.name, excluded.lat, excluded.lng, excluded.address, excluded.hours, excluded.status)`);

export const stationsImport = tableImport({
  name: 'stations',
  about: 'CNG stations',
  columns: {
    id: cell.identifier,
    name: cell.text(120),
    lat: latitude,
    lng: longitude,
    address: cell.optional(cell.text(300)),
    hours: cell.optional(cell.text(120)),
    status: cell.optional(cell.oneOf(STATION_STATUSES, { 'under maintenance': 'maintenance' })),
  },
  key: ['id'],
  async write(tx, batch, summary) {
    await feedChanged(tx, 'stations');
    await save(tx, batch, summary);
  },
});
