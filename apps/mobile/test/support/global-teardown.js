module.exports = function stopApiServer() {
  globalThis.apiServerProcess.kill();
};
