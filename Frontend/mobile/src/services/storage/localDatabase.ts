import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from './database';

export const localDatabase = new Database(() => openDatabaseAsync('cad-gis-field.db'));
