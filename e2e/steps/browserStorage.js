/** The names of what the app keeps in IndexedDB: its token, keys and databases. */
export const storedNames = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("keyval-store"));
    return result(database.transaction("keyval").objectStore("keyval").getAllKeys());
  });
