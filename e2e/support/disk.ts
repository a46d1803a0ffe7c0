import type { Phone } from "./phone";

/** Every key of the web app's IndexedDB, tokens included, with its text. */
type Disk = Record<string, string>;

// As text, because a compiler adds its own helpers to a function.
const inTransaction = (work: string) => `new Promise((resolve, reject) => {
  indexedDB.open("athlete-monitor").onsuccess = ({ target: { result: db } }) => {
    const transaction = db.transaction(db.objectStoreNames[0], "readwrite");
    const store = transaction.objectStore(db.objectStoreNames[0]);
    const [keys, texts] = [store.getAllKeys(), store.getAll()];
    ${work};
    transaction.onerror = () => reject(transaction.error);
    transaction.oncomplete = () =>
      resolve(Object.fromEntries(keys.result.map((key, index) => [key, texts.result[index]])));
  };
})`;

export const readDisk = ({ page }: Pick<Phone, "page">) => page.evaluate<Disk>(inTransaction(""));

export const writeDisk = ({ page }: Pick<Phone, "page">, disk: Disk) =>
  page.evaluate(
    inTransaction(
      `for (const [key, text] of ${JSON.stringify(Object.entries(disk))}) store.put(text, key)`,
    ),
  );
