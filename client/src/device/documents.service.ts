import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import type { DocumentService } from "@/shared/interfaces/services/files";

// With any other type, Android's providers may append their own extension to the name.
const OPAQUE_MIME_TYPE = "application/octet-stream";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && /CANCELLED/.test(String(error.code));
}

/** iOS refuses a name that is taken, and an earlier backup must not be overwritten. */
function findFreeName(directory: Directory, fileName: string): string {
  const takenNames = new Set(directory.list().map((entry) => entry.name));
  let name = fileName;
  for (let suffix = 2; takenNames.has(name); suffix += 1) {
    name = fileName.replace(/\.\w+$/, (extension) => `-${suffix}${extension}`);
  }
  return name;
}

async function readPickedFile(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes();
  // iOS hands over a temporary copy, whose coordinates would outlast Clear all data.
  if (Platform.OS === "ios") file.delete();
  return bytes;
}

export const documentService: DocumentService = {
  async pickFile() {
    // Any type: Android has no registered MIME type for GPX.
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    // Some Android providers give an opaque document id in place of the name.
    const name = /\.(gpx|kml)$/i.test(file.name) ? file.name : "";
    return { name, byteCount: file.size, readBytes: () => readPickedFile(file) };
  },

  async saveFile(fileName, text) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(findFreeName(directory, fileName), OPAQUE_MIME_TYPE).write(text);
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      throw error;
    }
  },
};
