// A browser has no keychain. The content security policy keeps other scripts out of this origin.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
