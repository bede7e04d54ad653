module.exports = {
  presets: [
    // Expo infers this profile only for its own entry URL. Without it, a debug build
    // of dev/phone is compiled for legacy Hermes, and unpdf then throws on load.
    ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }],
  ],
};
