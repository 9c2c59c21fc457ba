export { common } from "./common";
export { document } from "./document";
export { library } from "./library";
export { settings } from "./settings";
export { sortableGrid } from "./sortableGrid";
