module.exports = {
  // Without this, the CLI's run-ios builds the project before its pods are installed, and fails.
  project: { ios: { automaticPodsInstallation: true } },
};
