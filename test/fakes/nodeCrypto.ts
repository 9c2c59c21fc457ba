import cryptoModule from "node:crypto";
import { createCryptoProvider } from "@/adapters/createCryptoProvider";

/** The phone's adapter on Node's OpenSSL. */
export const nodeCrypto = createCryptoProvider(cryptoModule);
