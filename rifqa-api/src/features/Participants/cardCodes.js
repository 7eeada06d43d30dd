import { createCipheriv, createDecipheriv, createHmac, randomBytes, randomInt } from 'node:crypto';
import { generateCardNumber, generateCode } from 'rifqa-core';

// Stored layout of card_code_encrypted: IV, authentication tag, ciphertext.
const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function hashCardCode(keys, cardCode) {
  return createHmac('sha256', keys.cardLookup).update(cardCode).digest();
}

function encryptCardCode(keys, cardCode) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keys.cardEncryption, iv);
  const ciphertext = Buffer.concat([cipher.update(cardCode), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptCardCode(keys, encrypted) {
  const decipher = createDecipheriv(CIPHER, keys.cardEncryption, encrypted.subarray(0, IV_BYTES));
  decipher.setAuthTag(encrypted.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  const ciphertext = encrypted.subarray(IV_BYTES + TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

/** Returns a card's plain code and the values of its columns in `people`. */
export function generateCard(keys, cardCode = generateCode(randomInt)) {
  return {
    cardCode,
    cardNumber: generateCardNumber(randomInt),
    cardCodeHash: hashCardCode(keys, cardCode),
    cardCodeEncrypted: encryptCardCode(keys, cardCode),
  };
}
