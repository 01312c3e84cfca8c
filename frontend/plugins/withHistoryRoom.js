const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
const LIMIT_MB = '256';

/** Android caps AsyncStorage at 6 MB, which a few thousand sets with their reps would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: LIMIT_MB }] };
  });
