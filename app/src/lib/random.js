import { getRandomValues } from "expo-crypto";
import uuid from "react-native-uuid";

// Left to themselves, `getRandomBytes` and `uuid.v4` may fall back on Math.random.
export const randomBytes = (length) => getRandomValues(new Uint8Array(length));

export const newId = () => uuid.v4({ random: Array.from(randomBytes(16)) });
