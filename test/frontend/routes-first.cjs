const { default: Sequencer } = require('@jest/test-sequencer');

const isRoutes = ({ path }) => path.endsWith('routes.test.ts');

/** Babel runs once for each platform. This way each worker takes one, and neither repeats work. */
module.exports = class RoutesFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isRoutes(b) - isRoutes(a));
  }
};
