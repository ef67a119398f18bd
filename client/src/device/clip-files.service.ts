import { Directory, File, Paths } from "expo-file-system";
import type { ClipFileService } from "@/shared/interfaces/services/files";

/** Under Documents, because iOS may empty Caches. */
function getClipDirectory(): Directory {
  const directory = new Directory(Paths.document, "calls");
  directory.create({ idempotent: true });
  return directory;
}

function getClipFile(fileName: string): File {
  return new File(getClipDirectory(), fileName);
}

export const clipFileService: ClipFileService = {
  async downloadFile({ url, fileName, signal, onProgress }) {
    const file = await File.downloadFileAsync(url, getClipFile(fileName), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.size;
  },
  getPlayableUri: async (fileName) => getClipFile(fileName).uri,
  listFileNames: async () =>
    getClipDirectory()
      .list()
      .map((entry) => entry.name),
  async deleteFile(fileName) {
    const file = getClipFile(fileName);
    if (file.exists) file.delete();
  },
};
