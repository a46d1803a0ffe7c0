// All that react-native-element-dropdown takes from lodash's main file, which is slow to start.
export { default as debounce } from "lodash/debounce";
