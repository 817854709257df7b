const { cpSync, readdirSync } = require("node:fs");
const path = require("node:path");
const {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
} = require("expo/config-plugins");

const GLYPHS = path.join(__dirname, "../assets/glyphs");

function copyToAndroidAssets(project) {
  const assets = path.join(
    project.modRequest.platformProjectRoot,
    "app/src/main/assets",
  );
  cpSync(GLYPHS, assets, { recursive: true });
  return project;
}

function addToIosBundle(project) {
  IOSConfig.XcodeUtils.ensureGroupRecursively(project.modResults, "Resources");
  for (const name of readdirSync(GLYPHS)) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: path.relative(
        project.modRequest.platformProjectRoot,
        path.join(GLYPHS, name),
      ),
      groupName: "Resources",
      project: project.modResults,
      isBuildFile: true,
    });
  }
  return project;
}

/** Bundles the glyphs that the map needs to draw text when Mapbox cannot be reached. */
module.exports = function withMapGlyphs(config) {
  return withXcodeProject(
    withDangerousMod(config, ["android", copyToAndroidAssets]),
    addToIosBundle,
  );
};
