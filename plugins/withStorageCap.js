const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** AsyncStorage holds 6 MB on Android unless told otherwise: about 13 of the longest lists. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    gradle.modResults = [...others, { type: "property", key: KEY, value: String(megabytes) }];
    return gradle;
  });
