// A browser keeps the focused field in view by itself, and the sheet's own input throws there.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScroll, TextInput as KeyboardInput } from 'react-native';
