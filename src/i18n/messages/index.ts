export { common } from "./common";
export { settings } from "./settings";
