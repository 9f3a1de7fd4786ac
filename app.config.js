// Sentry's plugin only uploads source maps and debug symbols, and fails a release build that has
// no credentials. Crash reporting itself does not need it.
module.exports = ({ config }) => ({
  ...config,
  plugins: process.env.SENTRY_AUTH_TOKEN
    ? [...config.plugins, '@sentry/react-native/expo']
    : config.plugins,
});
