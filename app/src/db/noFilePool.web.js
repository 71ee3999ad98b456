// metro.config.js puts this in the place of expo-sqlite's file pool.
export { MemoryVFS as AccessHandlePoolVFS } from "expo-sqlite/web/wa-sqlite/MemoryVFS";
