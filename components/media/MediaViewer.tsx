export { Viewer as MediaViewer } from "./viewer/Viewer";
