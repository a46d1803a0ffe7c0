import { createCipheriv, createDecipheriv, hash, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";

/** `secret` must be long and random, so a fast hash makes a key of it. */
export const seal = (text: string, secret: string): string => {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, hash("sha256", secret, "buffer"), nonce);
  const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString("base64")).join();
};

/** Undefined when it was sealed with another secret. */
export const unseal = (stored: string, secret: string): string | undefined => {
  const [nonce = "", tag = "", sealed = ""] = stored.split(",");
  const key = hash("sha256", secret, "buffer");
  const decipher = createDecipheriv(CIPHER, key, Buffer.from(nonce, "base64"));
  const start = decipher.setAuthTag(Buffer.from(tag, "base64")).update(sealed, "base64");
  try {
    return Buffer.concat([start, decipher.final()]).toString();
  } catch {
    return undefined;
  }
};
