// What our libraries need and Hermes lacks.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import {deserialize, serialize} from '@ungap/structured-clone';

globalThis.structuredClone = value => deserialize(serialize(value));
