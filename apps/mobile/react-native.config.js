module.exports = {
  dependencies: {
    // Its iOS code returns other types than its interface declares, which may crash the app.
    'jail-monkey': { platforms: { ios: null } },
  },
};
