import axios from "axios";
import type { ClipFileService, DocumentService } from "@/shared/interfaces/services/files";
import { assertSignal } from "../simulator/simulator";

const openClipCache = (): Promise<Cache> => caches.open("clips");

export const browserClipFiles: ClipFileService = {
  async downloadFile({ url, fileName, signal, onProgress }) {
    assertSignal();
    const { data: blob } = await axios.get<Blob>(url, {
      responseType: "blob",
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await (await openClipCache()).put(`/${fileName}`, new Response(blob));
    return blob.size;
  },
  async getPlayableUri(fileName) {
    const response = await (await openClipCache()).match(`/${fileName}`);
    if (!response) throw new Error(`Clip ${fileName} is not in Cache Storage`);
    return URL.createObjectURL(await response.blob());
  },
  async listFileNames() {
    const requests = await (await openClipCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  deleteFile: async (fileName) => void (await (await openClipCache()).delete(`/${fileName}`)),
};

export const browserDocuments: DocumentService = {
  async pickFile() {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    await new Promise((resolve) => {
      input.addEventListener("change", resolve);
      input.addEventListener("cancel", resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, byteCount: file.size, readBytes };
  },
  async saveFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: "application/gpx+xml" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
