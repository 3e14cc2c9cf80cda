import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds everything that development runs generate. Safe to delete. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
