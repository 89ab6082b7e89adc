import type { CatalogueStore } from '../ports';

export const memoryStore = (values = new Map<string, string>()): CatalogueStore => ({
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  getAllKeys: async () => [...values.keys()],
});
