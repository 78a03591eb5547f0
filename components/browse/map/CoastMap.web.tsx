// Importing react-native-maps crashes a browser.
export { DrawnMap as CoastMap } from "./DrawnMap";
