/** An undo record that keeps only what survives being stored as text. */
export function createJsonLog(beforeWrite = () => {}) {
  let text = JSON.stringify({ renames: [] });
  return {
    read: async () => JSON.parse(text),
    async update(change) {
      await beforeWrite();
      text = JSON.stringify(change(JSON.parse(text)));
    },
  };
}
