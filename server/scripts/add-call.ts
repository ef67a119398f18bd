import path from "node:path";
import { getCallsDirectory } from "../src/config/config";
import { parseAddCallArguments } from "./catalog/add-call-arguments";
import { importRecording } from "./catalog/import-recording";

async function addCall(): Promise<void> {
  const { file, options } = parseAddCallArguments(process.argv.slice(2));
  // npm runs scripts in the package root. INIT_CWD is the directory in which it was invoked.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", file);
  const directory = getCallsDirectory(process.env);

  const call = await importRecording(directory, filePath, options);
  console.log(`Saved ${call.id} (version ${call.version}, ${call.durationSec} s) in ${directory}.`);
  console.log("Restart the server to publish it.");
}

addCall().catch((error: Error) => {
  console.error(`The call was not added:\n${error.message}`);
  process.exitCode = 1;
});
