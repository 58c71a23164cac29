import { STATION_STATUSES } from '@neeljyot/domain/vocabulary';

import { statement } from '../../db/statement';
import * as cell from '../tables/cells';
import { latitude, longitude } from '../tables/coordinates';
import { tableImport } from './table-import';
import { upsertFeed } from './upsert';

/** Begins the id of a station that the file gave none. */
const BY_POSITION = 'at-';

// Most likely the column has another heading, and every known station would be added again.
const NO_IDS = `
  select min(line), 'id', 'no row has an id. Is the column headed "id"?'
  from staged having bool_and(id like '${BY_POSITION}%')`;

// The app saves no answer above 1.5 MB. A station takes its words, and 100 bytes besides.
const TOO_MANY_FOR_A_PHONE = `
  select min(line), null,
    'the stations would take more than the 1.5 MB that a phone can keep. Shorten the addresses'
  from staged given full join stations known using (id) where known.withdrawn_at is null
  having sum(100 + octet_length(concat(id, coalesce(given.name, known.name),
    coalesce(given.address, known.address), coalesce(given.hours, known.hours)))) > 1.5e6`;

const withdrawnAmong = statement<unknown[], { id: string }>(`
  select id from staged join stations using (id)
  where line between $1 and $2 and withdrawn_at is not null order by line`);

// What the file leaves empty stays as it was: a list of new positions reopens no closed station.
const save = upsertFeed(
  'stations',
  `
  insert into stations as s (id, name, lat, lng, address, hours, status)
  select id, given.name, given.lat, given.lng, coalesce(given.address, known.address, ''),
    coalesce(given.hours, known.hours, ''), coalesce(given.status, known.status, 'open')
  from staged given left join stations known using (id) where line between $1 and $2
  on conflict (id) do update set
    name = excluded.name, lat = excluded.lat, lng = excluded.lng,
    address = excluded.address, hours = excluded.hours, status = excluded.status
  where (s.name, s.lat, s.lng, s.address, s.hours, s.status) is distinct from (
    excluded.name, excluded.lat, excluded.lng, excluded.address, excluded.hours, excluded.status)`,
);

export const stationsImport = tableImport({
  name: 'stations',
  about: 'CNG stations',
  columns: {
    id: cell.optional(cell.identifier),
    name: cell.text(120),
    lat: latitude,
    lng: longitude,
    address: cell.optional(cell.text(300)),
    hours: cell.optional(cell.text(120)),
    status: cell.optional(cell.oneOf(STATION_STATUSES, { 'under maintenance': 'maintenance' })),
  },
  key: ['id'],
  checkRow(row) {
    row.id ??= `${BY_POSITION}${row.lat}-${row.lng}`;
  },
  checkSql: [NO_IDS, TOO_MANY_FOR_A_PHONE],
  async write(tx, batch, summary) {
    await save(tx, batch, summary);
    for (const { id, line } of await batch.rows())
      if (id?.startsWith(BY_POSITION))
        summary.note(`Line ${line} is known by its position: ${id}.`);
    for (const { id } of await withdrawnAmong(tx, batch.first, batch.last))
      summary.note(`${id} is withdrawn, and stays hidden until "restore stations".`);
  },
});
