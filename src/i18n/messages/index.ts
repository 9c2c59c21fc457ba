export { common } from "./common";
export { document } from "./document";
export { library } from "./library";
export { protection } from "./protection";
export { review } from "./review";
export { scan } from "./scan";
export { settings } from "./settings";
export { sortableGrid } from "./sortableGrid";
