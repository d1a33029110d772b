// What a phone sends in place of a contact's number.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const phoneHash = (e164: string): string => bytesToHex(sha256(utf8ToBytes(e164)));
