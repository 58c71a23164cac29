/** Every file under app/. It is named here, so that any entry point gets the same screens. */
export const routes = require.context('./app', true, /\.tsx$/);
