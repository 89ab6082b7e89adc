// AsyncStorage in memory. Android can write a large value and then fail to read it, so this
// refuses one outright.
const MAX_VALUE_BYTES = 1_000_000;

// Outlives jest.resetModules(), as a phone's storage outlives a restart.
const databases = (globalThis.asyncStorageDatabases ??= new Map());

function openDatabase() {
  const values = new Map();
  const read = (key) => values.get(key) ?? null;
  const write = (entries) => {
    for (const [key, value] of entries) {
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`"${key}" is over 1 MB.`);
    }
    for (const [key, value] of entries) values.set(key, value);
  };
  const storage = {
    getItem: async (key) => read(key),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, read(key)])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => write([[key, value]]),
    setMany: async (entries) => write(Object.entries(entries)),
    removeItem: async (key) => void values.delete(key),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
  return { values, storage };
}

function createAsyncStorage(name) {
  if (!databases.has(name)) databases.set(name, openDatabase());
  return databases.get(name).storage;
}

module.exports = {
  __esModule: true,
  default: createAsyncStorage('legacy'),
  createAsyncStorage,
  emptyAllDatabases: () => databases.forEach(({ values }) => values.clear()),
};
