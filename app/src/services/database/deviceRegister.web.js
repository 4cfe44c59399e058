// Whose databases this browser holds, readable without loading SQLite.
const PREFIX = 'bmf.register.';

export const readRegister = () =>
  Object.keys(localStorage)
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => JSON.parse(localStorage.getItem(key)));

export const writeRecord = (record) =>
  localStorage.setItem(PREFIX + record.database, JSON.stringify(record));

export const removeRecord = (record) => localStorage.removeItem(PREFIX + record.database);
