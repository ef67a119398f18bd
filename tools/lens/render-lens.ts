import { parseArguments, USAGE } from "./parse-arguments";
import { renderDirectory } from "./render-directory";

async function main(): Promise<void> {
  const options = parseArguments(process.argv.slice(2));
  const { outputPaths, errors } = await renderDirectory(options);
  console.log(`Wrote ${outputPaths.length} PNG file(s) to ${options.outputDirectory}`);
  errors.forEach((message) => console.error(message));
  process.exitCode = errors.length > 0 ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
