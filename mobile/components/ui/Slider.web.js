// The package's compiled files load all of react-native-web; its source loads only what it uses.
export { default as Slider } from '@react-native-community/slider/src/Slider.tsx';
