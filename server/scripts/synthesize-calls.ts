import { getCallsDirectory } from "../src/config/config";
import { synthesizeLibrary } from "./catalog/synthesize-library";
import { SCORES } from "./scores/library";

async function synthesizeCalls(): Promise<void> {
  const directory = getCallsDirectory(process.env);
  const updatedCalls = await synthesizeLibrary(directory, SCORES);
  for (const { id, version } of updatedCalls) console.log(`${id}: version ${version}`);
  console.log(`Updated ${updatedCalls.length} of ${SCORES.length} calls in ${directory}.`);
}

synthesizeCalls().catch((error: Error) => {
  console.error(`The calls were not synthesized:\n${error.message}`);
  process.exitCode = 1;
});
