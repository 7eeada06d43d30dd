// Node's FormData would turn a phone's `{ uri, name, type }` file into a string.
// Import this before the app, because axios reads the global once, when it loads.
import NativeFormData from 'react-native/Libraries/Network/FormData';

global.FormData = NativeFormData;
