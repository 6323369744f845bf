// Runs before any worker starts, so that only one process ever installs the browser.
module.exports = async () => {
  const { launchOptions } = await import("../../scripts/browser.mjs");
  launchOptions();
};
