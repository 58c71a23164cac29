import { checkHealth } from '../services/health';
import { DONE, type Router } from './support/mount';

export const healthRouter: Router = ({ app, ctx }) => {
  app.get('/health', { schema: { summary: '200 when this server can serve' } }, async () => {
    await checkHealth(ctx);
    return DONE;
  });
};
