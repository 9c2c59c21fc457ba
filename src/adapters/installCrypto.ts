import { install } from "react-native-quick-crypto";

// Hermes has no crypto global. index.ts imports this module first, so the global exists before any library loads.
install();
