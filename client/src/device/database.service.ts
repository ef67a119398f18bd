import { openDatabaseAsync } from "expo-sqlite";
import type { DatabaseService } from "@/shared/interfaces/services/database";

export const databaseService: DatabaseService = {
  async openConnection() {
    const database = await openDatabaseAsync("spoorlight.db");
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    };
  },
};
