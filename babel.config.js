module.exports = {
    presets: ['module:@react-native/babel-preset'],
    env: {
        // Rewrites Paper imports to single modules, so that unused components stay out of the release bundle.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
