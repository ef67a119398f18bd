import { describeEngineContract } from "./engine-contract";
import { describeStoreDownloads } from "./store-download-suite";
import { describeStoreLifecycle } from "./store-lifecycle-suite";

/** The suites that both engines pass: the engine contract, and the store driving that engine. */
export function describeOfflineSuites(createEngine) {
  describeEngineContract(createEngine);
  describeStoreDownloads(createEngine);
  describeStoreLifecycle(createEngine);
}
