import './src/device/phone/polyfills';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {phoneDevice} from './src/device/phone/phoneDevice';

const PhoneApp = () => <App device={phoneDevice} />;

AppRegistry.registerComponent(name, () => PhoneApp);
