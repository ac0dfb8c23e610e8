module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // A library's log line can hold a student's marks, and the phone's log outlives a deletion.
    production: { plugins: ['transform-remove-console'] },
  },
};
