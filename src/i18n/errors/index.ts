export * from "./scanErrors";
export * from "./storageErrors";
