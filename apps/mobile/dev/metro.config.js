const { getDefaultConfig } = require("expo/metro-config");
const { join } = require("node:path");

const config = getDefaultConfig(__dirname);

// This folder is no workspace of its own, so Metro would not notice edits outside it.
config.watchFolders = ["../src", "../../../packages/shared"].map((folder) => join(__dirname, folder));

module.exports = config;
