export { extractTool } from "./extractTool";
