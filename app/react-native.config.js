module.exports = {
  dependencies: {
    // iOS reads codes by itself, and ML Kit is reported to break simulator builds.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
