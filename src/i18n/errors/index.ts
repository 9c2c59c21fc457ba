export * from "./storageErrors";
