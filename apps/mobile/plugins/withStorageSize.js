const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's AsyncStorage holds 6 MB unless told otherwise, which is less than the offline cache. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (project) => {
    project.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        project.modResults,
        "AsyncStorage_db_size_in_MB",
        String(megabytes),
      );
    return project;
  });
};
