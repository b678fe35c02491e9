const { devDependencies } = require('./package.json');

module.exports = {
    // Without the runtime's version, Babel copies its newer helpers into every module that uses them.
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: devDependencies['@babel/runtime'] }]],
    env: {
        // Rewrites Paper imports to single modules, so that unused components stay out of the release bundle.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
