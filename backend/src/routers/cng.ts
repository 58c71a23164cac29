import { getRoads, listStations } from '@neeljyot/domain/contracts/cng';

import { currentRoads } from '../services/cng/roads';
import { listedStations } from '../services/cng/stations';
import { feedSender } from './support/feed';
import type { Router } from './support/mount';

export const cngRouter: Router = ({ route, ctx }) => {
  const sendStations = feedSender(ctx, 'stations', listStations);
  route(listStations, ({ reply }) => sendStations(reply, () => listedStations(ctx)));

  const sendRoads = feedSender(ctx, 'roads', getRoads);
  route(getRoads, ({ reply }) => sendRoads(reply, () => currentRoads(ctx)));
};
