import { getRandomValues } from 'expo-crypto';

// uuid reads the global `crypto.getRandomValues`, which Hermes does not provide.
Object.assign(globalThis, { crypto: { getRandomValues } });
